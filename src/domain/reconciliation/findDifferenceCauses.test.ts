import {
  type ClaimSpec,
  createPolicyRecords,
  getLastClaim,
  reconcileLastClaim,
  USD_FORMAT,
} from '../../../test/reconciliation/createPolicyRecords';
import type { Policy } from '../records/policy';
import { describeCause } from './causes/describeCause';
import { findDifferenceCauses } from './findDifferenceCauses';

function explainLastClaim(policy: Partial<Policy>, ...claims: ClaimSpec[]) {
  const records = createPolicyRecords(policy, claims);
  return findDifferenceCauses(records, getLastClaim(records).id).map((cause) => ({
    kind: cause.kind,
    isTentative: cause.isTentative,
    ...describeCause(cause, reconcileLastClaim(records), USD_FORMAT),
  }));
}

const listKinds = (causes: { kind: string }[]) => causes.map((cause) => cause.kind);

const LINES = [61_237, 30_110, { description: 'Exam', billedCents: 8653 }];

describe('each kind', () => {
  test('explains 550.00 against 600.00 by the rate applied before the deductible', () => {
    expect(explainLastClaim({}, { paidCents: 55_000 })).toMatchObject([
      {
        kind: 'calculationOrder',
        title: 'The payment matches the rate applied before the deductible',
        formula: '$1,000.00 × 80% − $250.00 = $550.00',
        question: 'Does my plan apply the rate or the deductible first?',
      },
    ]);
  });

  test('changes the order of the earlier claims too', () => {
    const causes = explainLastClaim(
      {},
      { lines: [25_000] },
      { lines: [100_100], paidCents: 75_080 },
    );

    expect(causes).toMatchObject([{ formula: '$1,001.00 × 80% − $50.00 = $750.80' }]);
  });

  test('finds drafts that took no deductible', () => {
    const draft = { status: 'draft', lines: [7300] } satisfies ClaimSpec;

    const causes = explainLastClaim({}, { lines: [1100] }, draft, draft, { paidCents: 60_880 });

    expect(causes).toMatchObject([
      { kind: 'draftClaim', formula: '($1,000.00 − $239.00) × 80% = $608.80' },
    ]);
  });

  test('finds an opposite difference on another claim', () => {
    expect(explainLastClaim({}, { paidCents: 61_234 }, { paidCents: 78_766 })).toMatchObject([
      {
        kind: 'offsetByOtherClaim',
        formula: '$800.00 − $12.34 = $787.66',
        detail: 'Upset stomach (Oct 14, 2026) was paid $12.34 more than expected.',
      },
    ]);
  });

  test.each<[string, ClaimSpec[]]>([
    ['an earlier claim', [{ lines: [9900] }, { paidCents: 60_000 }]],
    ['an override', [{ deductibleRemainingOverrideCents: 15_100, paidCents: 60_000 }]],
  ])('finds the full deductible taken although %s met some of it', (_source, claims) => {
    expect(explainLastClaim({}, ...claims)).toMatchObject([
      { kind: 'deductibleAppliedAgain', detail: 'By your entries, $151.00 of it was left.' },
    ]);
  });

  test('finds that no deductible was taken', () => {
    expect(explainLastClaim({}, { paidCents: 80_000 })).toMatchObject([
      { kind: 'deductibleAlreadyMet', formula: '$1,000.00 × 80% = $800.00' },
    ]);
  });

  test('finds two deductibles', () => {
    expect(explainLastClaim({}, { paidCents: 40_000 })).toMatchObject([
      { kind: 'secondDeductible', formula: '($1,000.00 − $500.00) × 80% = $400.00' },
    ]);
  });

  test('names the two amounts of a partly met and a second deductible', () => {
    expect(explainLastClaim({}, { lines: [9900] }, { paidCents: 47_920 })).toMatchObject([
      { detail: 'Together: $151.00 + $250.00 = $401.00.' },
    ]);
  });

  test('finds another rate', () => {
    expect(explainLastClaim({}, { paidCents: 52_500 })).toMatchObject([
      { kind: 'differentRate', title: 'The payment matches a rate of 70%' },
    ]);
  });

  test('applies another rate to the earlier claims that met part of the deductible', () => {
    const causes = explainLastClaim(
      { calculationOrder: 'rateFirst' },
      { lines: [10_000] },
      { paidCents: 52_000 },
    );

    expect(causes).toMatchObject([{ formula: '$1,000.00 × 70% − $180.00 = $520.00' }]);
  });

  test('finds another rate at which the earlier claims no longer meet the deductible', () => {
    const causes = explainLastClaim(
      { calculationOrder: 'rateFirst' },
      { lines: [32_000] },
      { paidCents: 67_400 },
    );

    expect(causes).toMatchObject([{ formula: '$1,000.00 × 70% − $26.00 = $674.00' }]);
  });

  test('names the allowed line that was left out', () => {
    expect(explainLastClaim({}, { lines: LINES, paidCents: 53_078 })).toMatchObject([
      {
        kind: 'linesExcluded',
        title: 'The payment matches “Exam” being left out',
        isTentative: false,
      },
    ]);
  });

  test('names every line whose exclusion gives the payment', () => {
    expect(explainLastClaim({}, { lines: [82_694, 8653, 8653], paidCents: 53_078 })).toMatchObject([
      { detail: 'It could be “Line 2” or “Line 3”.' },
    ]);
  });

  test('finds that all pending lines were paid', () => {
    const pending = { billedCents: 50_000, decision: 'pending' } as const;

    expect(explainLastClaim({}, { lines: [pending, pending], paidCents: 60_000 })).toMatchObject([
      { kind: 'linesIncluded', title: 'The payment matches the pending lines being covered' },
    ]);
  });

  test('names the denied line that was paid', () => {
    const denied = { description: 'Exam', billedCents: 8653, decision: 'denied' } as const;

    expect(explainLastClaim({}, { lines: [91_347, denied], paidCents: 60_000 })).toMatchObject([
      { kind: 'linesIncluded', title: 'The payment matches “Exam” being covered' },
    ]);
  });

  test('finds rounding to a whole unit', () => {
    expect(explainLastClaim({}, { lines: [100_070], paidCents: 60_100 })).toMatchObject([
      { kind: 'rounding', formula: '$600.56 rounds to $601.00' },
    ]);
  });

  test('combines two assumptions when no single one matches', () => {
    expect(explainLastClaim({}, { lines: LINES, paidCents: 48_078 })).toMatchObject([
      {
        kind: 'combination',
        title:
          'The payment matches the rate applied before the deductible, with “Exam” being left out',
        formula: '$913.47 × 80% − $250.00 = $480.78',
      },
    ]);
  });
});

describe('the limits of the search', () => {
  test('returns nothing for a payment that matches', () => {
    expect(explainLastClaim({}, { paidCents: 60_000 })).toEqual([]);
  });

  test('returns nothing before a decision', () => {
    expect(explainLastClaim({}, { status: 'pending', paidCents: 55_000 })).toEqual([]);
  });

  test('returns the first three causes in their fixed order', () => {
    const draft = { status: 'draft' } satisfies ClaimSpec;

    const causes = explainLastClaim({}, draft, { lines: [75_000, 25_000], paidCents: 60_000 });

    expect(listKinds(causes)).toEqual(['draftClaim', 'deductibleAppliedAgain', 'differentRate']);
  });

  test('does not explain a payment of 0.00 by a line or a second deductible', () => {
    expect(explainLastClaim({}, { lines: [40_001], paidCents: 0 })).toEqual([]);
  });

  test('explains a payment of 0.00 by the full deductible', () => {
    const causes = explainLastClaim({}, {}, { lines: [20_000], paidCents: 0 });

    expect(listKinds(causes)).toEqual(['deductibleAppliedAgain']);
  });

  test('marks a line as tentative when most amounts are whole', () => {
    expect(explainLastClaim({}, { lines: [91_400, 8600], paidCents: 53_120 })).toMatchObject([
      { isTentative: true, detail: 'Most lines are round amounts, so this may be a coincidence.' },
    ]);
  });

  test('names no line in a combination when most amounts are whole', () => {
    expect(explainLastClaim({}, { lines: [91_400, 8600], paidCents: 48_120 })).toEqual([]);
  });

  test('names no line when an allowed total replaces the line decisions', () => {
    const claim = { lines: LINES, allowedTotalOverrideCents: 100_000, paidCents: 53_078 };

    expect(explainLastClaim({}, claim)).toEqual([]);
  });
});
