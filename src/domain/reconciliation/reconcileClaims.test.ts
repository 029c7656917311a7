import { createEvent, createPayment, createTermChange } from '../../../test/builders';
import {
  type ClaimSpec,
  createPolicyRecords,
  reconcileLastClaim,
} from '../../../test/reconciliation/createPolicyRecords';
import type { Policy } from '../records/policy';
import { reconcileClaims } from './reconcileClaims';

function getLastReconciliation(policy: Partial<Policy>, ...claims: ClaimSpec[]) {
  return reconcileLastClaim(createPolicyRecords(policy, claims));
}

describe('the formula', () => {
  test('takes the deductible and then applies the rate', () => {
    expect(getLastReconciliation({}, {})).toMatchObject({
      deductibleAppliedCents: 25_000,
      expectedCents: 60_000,
    });
  });

  test('applies the rate and then takes the deductible when the order is rateFirst', () => {
    expect(getLastReconciliation({ calculationOrder: 'rateFirst' }, {}).expectedCents).toBe(55_000);
  });

  test.each([
    [101, 50, 51],
    [1000, 80.05, 801],
    [1001, 70, 701],
    [1002, 70, 701],
  ])('rounds %i cents at %d percent half-up to %i', (billedCents, ratePct, expectedCents) => {
    const result = getLastReconciliation({ deductibleCents: 0, ratePct }, { lines: [billedCents] });

    expect(result.expectedCents).toBe(expectedCents);
  });

  test('sums the payment events and ignores amounts on other events', () => {
    const events = [createPayment(30_000), createPayment(25_000), createEvent({ amountCents: 1 })];

    const result = reconcileLastClaim({ ...createPolicyRecords({}, [{}]), events });

    expect(result).toMatchObject({ paidCents: 55_000, diffCents: -5000, paymentCount: 2 });
  });

  test.each([
    ['pending', false],
    ['paid', true],
    ['denied', true],
    ['appealed', true],
  ] as const)('sets isFlagged of a %s claim with a difference to %s', (status, isFlagged) => {
    expect(getLastReconciliation({}, { status, paidCents: 59_999 }).isFlagged).toBe(isFlagged);
  });
});

describe('the allowed amount', () => {
  test('counts covered and partial lines only', () => {
    const lines: ClaimSpec['lines'] = [
      10_000,
      { billedCents: 5000, decision: 'partial', allowedCents: 2000 },
      { billedCents: 700, decision: 'denied', allowedCents: 700 },
      { billedCents: 30, decision: 'pending' },
    ];

    expect(getLastReconciliation({}, { lines })).toMatchObject({
      billedCents: 15_730,
      allowedCents: 12_000,
    });
  });

  test('subtracts the same share of a discount as is allowed of the charges', () => {
    const lines: ClaimSpec['lines'] = [
      75_000,
      { billedCents: 25_000, decision: 'denied' },
      -10_000,
    ];

    expect(getLastReconciliation({}, { lines }).allowedCents).toBe(67_500);
  });

  test('subtracts the typed allowed amount of a discount', () => {
    const lines: ClaimSpec['lines'] = [
      75_000,
      { billedCents: 25_000, decision: 'denied' },
      { billedCents: -10_000, allowedCents: -1000 },
    ];

    expect(getLastReconciliation({}, { lines }).allowedCents).toBe(74_000);
  });

  test('is 0 when the discounts exceed the charges', () => {
    expect(getLastReconciliation({}, { lines: [1000, -2000] }).allowedCents).toBe(0);
  });

  test('caps an override at the billed total', () => {
    expect(getLastReconciliation({}, { allowedTotalOverrideCents: 200_000 }).allowedCents).toBe(
      100_000,
    );
  });
});

describe('the deductible', () => {
  test('is used up by an earlier draft', () => {
    const result = getLastReconciliation({}, { status: 'draft', lines: [10_000] }, {});

    expect(result.deductibleAppliedCents).toBe(15_000);
  });

  test('goes to the earlier treatment date, whatever the order of entry', () => {
    const records = createPolicyRecords({}, [{}, { treatmentDate: '2026-09-02' }]);

    expect(reconcileClaims(records).get('claim-1')?.deductibleAppliedCents).toBe(0);
  });

  test.each([
    ['policyYear', 'Limp', '2027-08-31', 0],
    ['policyYear', 'Otitis', '2027-09-01', 25_000],
    ['perCondition', ' OTITIS ', '2027-08-31', 0],
    ['perCondition', 'Limp', '2027-08-31', 25_000],
    ['perCondition', 'Otitis', '2027-09-01', 25_000],
    ['perConditionLifetime', 'Otitis', '2029-09-01', 0],
    ['perConditionLifetime', 'Limp', '2027-08-31', 25_000],
  ] as const)(
    'with basis %s, after an otitis claim, applies to "%s" on %s with %i cents',
    (deductibleBasis, condition, treatmentDate, appliedCents) => {
      const result = getLastReconciliation(
        { deductibleBasis },
        { condition: 'Otitis' },
        { condition, treatmentDate },
      );

      expect(result.deductibleAppliedCents).toBe(appliedCents);
    },
  );

  test('is not taken from a waived claim', () => {
    expect(getLastReconciliation({}, { isDeductibleWaived: true }).expectedCents).toBe(80_000);
  });

  test('is not used up by a waived claim', () => {
    expect(getLastReconciliation({}, { isDeductibleWaived: true }, {}).deductibleAppliedCents).toBe(
      25_000,
    );
  });

  test('continues from an override that exceeds the amount of the policy', () => {
    const result = getLastReconciliation(
      {},
      { deductibleRemainingOverrideCents: 40_000, lines: [10_000] },
      {},
    );

    expect(result.deductibleAppliedCents).toBe(30_000);
  });

  test.each([
    ['policyYear', 15_000],
    ['perConditionLifetime', 0],
  ] as const)(
    'with basis %s, once met and then raised, leaves %i cents',
    (deductibleBasis, cents) => {
      const termChanges = [createTermChange({ deductibleCents: 40_000 })];

      const result = getLastReconciliation(
        { deductibleBasis, termChanges },
        {},
        { treatmentDate: '2026-12-01' },
      );

      expect(result.deductibleRemainingCents).toBe(cents);
    },
  );
});

describe('the limits', () => {
  test('caps the expected amount at the remaining annual limit', () => {
    expect(
      getLastReconciliation({ annualLimitCents: 100_000 }, { paidCents: 1 }, {}).expectedCents,
    ).toBe(40_000);
  });

  test('continues from an annual limit override', () => {
    const result = getLastReconciliation(
      { annualLimitCents: 500_000 },
      { annualLimitRemainingOverrideCents: 70_000 },
      {},
    );

    expect(result.expectedCents).toBe(10_000);
  });

  test('ignores an annual limit override when the terms have no limit', () => {
    expect(getLastReconciliation({}, { annualLimitRemainingOverrideCents: 0 }).expectedCents).toBe(
      60_000,
    );
  });

  test.each([
    ['perCondition', 60_000],
    ['perConditionLifetime', 10_000],
  ] as const)(
    'with condition basis %s expects %i cents in the next year',
    (basis, expectedCents) => {
      const conditionLimit = { amountCents: 70_000, basis };

      const result = getLastReconciliation({ conditionLimit }, {}, { treatmentDate: '2027-09-01' });

      expect(result.expectedCents).toBe(expectedCents);
    },
  );
});

test.each([
  ['2026-11-30', 60_000],
  ['2026-12-01', 67_500],
])('uses the terms in effect on %s', (treatmentDate, expectedCents) => {
  const termChanges = [createTermChange({ ratePct: 90 })];

  expect(getLastReconciliation({ termChanges }, { treatmentDate }).expectedCents).toBe(
    expectedCents,
  );
});
