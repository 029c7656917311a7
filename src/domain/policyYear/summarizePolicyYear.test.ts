import { createTermChange } from '../../../test/builders';
import { createPolicyRecords } from '../../../test/reconciliation/createPolicyRecords';
import { reconcileClaims } from '../reconciliation/reconcileClaims';
import { summarizePolicyYear } from './summarizePolicyYear';

/** Each entry is a paid claim with one covered line of `billedCents`, plus any claim overrides. */
function summarizeClaims(policyOverrides, entries, { yearIndex = 0, today = '2027-01-10' } = {}) {
  const records = createPolicyRecords(
    policyOverrides,
    entries.map(({ billedCents, ...claim }) => ({
      status: 'paid',
      lines: [billedCents],
      ...claim,
    })),
  );
  return summarizePolicyYear(records.policy, reconcileClaims(records), yearIndex, today);
}

describe('totals', () => {
  it('adds the bills and payments of sent claims only', () => {
    const summary = summarizeClaims({}, [
      { billedCents: 100_000, paidCents: 55_000 },
      { billedCents: 20_000, status: 'pending' },
      { billedCents: 7000, status: 'draft' },
    ]);

    expect(summary).toMatchObject({ sentClaimCount: 2, billedCents: 120_000, paidCents: 55_000 });
  });

  it('includes a draft that has a payment', () => {
    const summary = summarizeClaims({}, [
      { billedCents: 100_000, paidCents: 60_000, status: 'draft' },
    ]);

    expect(summary).toMatchObject({ billedCents: 100_000, paidCents: 60_000 });
  });

  it('counts the claims by status', () => {
    const statuses = ['paid', 'paid', 'denied', 'draft'];

    const summary = summarizeClaims(
      {},
      statuses.map((status) => ({ billedCents: 100, status })),
    );

    expect(summary.claimCountsByStatus).toEqual({ paid: 2, denied: 1, draft: 1 });
  });

  it('starts a new year on the anniversary', () => {
    const entries = [
      { billedCents: 100, treatmentDate: '2027-08-31' },
      { billedCents: 200, treatmentDate: '2027-09-01' },
    ];

    expect(summarizeClaims({}, entries, { yearIndex: 0 }).billedCents).toBe(100);
    expect(summarizeClaims({}, entries, { yearIndex: 1 }).billedCents).toBe(200);
  });

  it('reports a draft that uses the deductible', () => {
    expect(summarizeClaims({}, [{ billedCents: 100, status: 'draft' }]).hasDraftUsage).toBe(true);
  });
});

describe('monthly payments', () => {
  it('adds payments in the month of their treatment', () => {
    const { monthlyPayments } = summarizeClaims({}, [
      { billedCents: 100_000, paidCents: 55_000, treatmentDate: '2026-12-01' },
      { billedCents: 100_000, paidCents: 1000, treatmentDate: '2026-12-31' },
    ]);

    expect(monthlyPayments.filter((month) => month.paidCents > 0)).toEqual([
      { monthStartDate: '2026-12-01', paidCents: 56_000 },
    ]);
  });

  it.each([
    [12, { startDate: '2026-09-01' }],
    [13, { startDate: '2026-09-15' }],
    [3, { startDate: '2026-09-15', endDate: '2026-11-01' }],
  ])('has %i months for a policy with %j', (monthCount, policyOverrides) => {
    expect(summarizeClaims(policyOverrides, []).monthlyPayments).toHaveLength(monthCount);
  });
});

describe('annual deductible', () => {
  it('shows the part that is met', () => {
    const { deductible } = summarizeClaims({}, [{ billedCents: 10_000 }]).balances;

    expect(deductible).toEqual({
      amountCents: 25_000,
      usedCents: 10_000,
      remainingCents: 15_000,
      isAdjusted: false,
    });
  });

  it('gives the date of the claim that met it', () => {
    const { deductible } = summarizeClaims({}, [
      { billedCents: 10_000, treatmentDate: '2026-10-01' },
      { billedCents: 20_000, treatmentDate: '2026-11-01' },
      { billedCents: 20_000, treatmentDate: '2026-12-01' },
    ]).balances;

    expect(deductible.metDate).toBe('2026-11-01');
  });

  it('continues from an override', () => {
    const { deductible } = summarizeClaims({}, [
      { billedCents: 4000, deductibleRemainingOverrideCents: 10_000 },
    ]).balances;

    expect(deductible).toMatchObject({ usedCents: 19_000, remainingCents: 6000, isAdjusted: true });
  });

  it('keeps a remainder that an override raised above the policy amount', () => {
    const { deductible } = summarizeClaims({}, [
      { billedCents: 4000, deductibleRemainingOverrideCents: 40_000 },
    ]).balances;

    expect(deductible).toMatchObject({ usedCents: 0, remainingCents: 36_000 });
  });

  it('is unused by a waived claim', () => {
    const { deductible } = summarizeClaims({}, [
      { billedCents: 50_000, isDeductibleWaived: true },
    ]).balances;

    expect(deductible.remainingCents).toBe(25_000);
  });

  it.each([
    [25_000, '2027-02-28'],
    [40_000, '2027-03-01'],
  ])('is %i cents on %s with a term change on 2027-03-01', (amountCents, today) => {
    const termChanges = [
      createTermChange({ effectiveDate: '2027-03-01', deductibleCents: 40_000 }),
    ];

    expect(summarizeClaims({ termChanges }, [], { today }).balances.deductible.amountCents).toBe(
      amountCents,
    );
  });

  it('keeps the terms of a past year after a renewal', () => {
    const termChanges = [
      createTermChange({ effectiveDate: '2027-09-01', deductibleCents: 40_000 }),
    ];

    const summary = summarizeClaims({ termChanges }, [], { today: '2028-01-10' });

    expect(summary.balances.deductible.amountCents).toBe(25_000);
  });
});

describe('annual limit', () => {
  it('is absent from a policy without one', () => {
    expect(summarizeClaims({}, []).balances.annualLimit).toBeUndefined();
  });

  it('is used by the expected amount, not the paid amount', () => {
    const { annualLimit } = summarizeClaims({ annualLimitCents: 1_000_000 }, [
      { billedCents: 100_000, paidCents: 55_000 },
    ]).balances;

    expect(annualLimit).toMatchObject({ usedCents: 60_000, remainingCents: 940_000 });
  });

  it('continues from an override', () => {
    const { annualLimit } = summarizeClaims({ annualLimitCents: 1_000_000 }, [
      { billedCents: 100_000, annualLimitRemainingOverrideCents: 70_000 },
    ]).balances;

    expect(annualLimit).toMatchObject({ remainingCents: 10_000, isAdjusted: true });
  });
});

describe('per-condition terms', () => {
  const SECOND_YEAR = { yearIndex: 1, today: '2028-01-10' };
  const ALLERGY = { condition: 'Allergy', billedCents: 100_000, treatmentDate: '2026-10-01' };

  it('gives each condition its own deductible, the latest condition first', () => {
    const { conditions } = summarizeClaims({ deductibleBasis: 'perCondition' }, [
      { condition: 'Allergy', billedCents: 5000, treatmentDate: '2026-10-01' },
      { condition: 'Limp', billedCents: 1000, treatmentDate: '2026-11-01' },
      { condition: ' allergy ', billedCents: 7000, treatmentDate: '2026-12-01' },
    ]).balances;

    expect(conditions).toMatchObject([
      { condition: 'Allergy', deductible: { usedCents: 12_000 } },
      { condition: 'Limp', deductible: { usedCents: 1000 } },
    ]);
  });

  it('omits the conditions of earlier years when every term resets', () => {
    const summary = summarizeClaims({ deductibleBasis: 'perCondition' }, [ALLERGY], SECOND_YEAR);

    expect(summary.balances.conditions).toEqual([]);
  });

  it('carries a lifetime deductible into later years', () => {
    const summary = summarizeClaims(
      { deductibleBasis: 'perConditionLifetime' },
      [ALLERGY],
      SECOND_YEAR,
    );

    expect(summary.balances.conditions).toMatchObject([
      { deductible: { remainingCents: 0, metDate: '2026-10-01' } },
    ]);
  });

  it('gives a lifetime deductible the amount at which it was met, after a raise', () => {
    const termChanges = [
      createTermChange({ effectiveDate: '2027-09-01', deductibleCents: 40_000 }),
    ];
    const policy = { deductibleBasis: 'perConditionLifetime', termChanges };

    const summary = summarizeClaims(policy, [ALLERGY], SECOND_YEAR);

    expect(summary.balances.conditions).toMatchObject([
      { deductible: { usedCents: 25_000, amountCents: 25_000 } },
    ]);
  });

  it('lists no condition for a deductible of 0', () => {
    const summary = summarizeClaims({ deductibleBasis: 'perCondition', deductibleCents: 0 }, [
      ALLERGY,
    ]);

    expect(summary.balances.conditions).toEqual([]);
  });

  it('carries a lifetime limit into later years', () => {
    const conditionLimit = { amountCents: 200_000, basis: 'perConditionLifetime' };

    const summary = summarizeClaims({ conditionLimit }, [ALLERGY], SECOND_YEAR);

    expect(summary.balances.conditions).toMatchObject([{ limit: { remainingCents: 140_000 } }]);
  });

  it('leaves later years out of a lifetime balance', () => {
    const entries = [
      { ...ALLERGY, billedCents: 10_000 },
      { ...ALLERGY, treatmentDate: '2027-10-01' },
    ];

    const summary = summarizeClaims({ deductibleBasis: 'perConditionLifetime' }, entries, {
      today: '2028-01-10',
    });

    expect(summary.balances.conditions).toMatchObject([{ deductible: { remainingCents: 15_000 } }]);
  });
});
