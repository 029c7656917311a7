import { calculatePayout, type Payout } from '../calculatePayout';
import type { Assumption, Scenario } from './differenceCause';

function assumeDeductible(
  assumption: Assumption,
  base: Payout,
  deductibleRemainingCents: number,
): Scenario {
  return { assumption, payout: calculatePayout({ ...base, deductibleRemainingCents }) };
}

export function assumeDeductibleAppliedAgain(base: Payout): Scenario[] {
  const { deductibleCents } = base.terms;
  if (base.deductibleRemainingCents >= deductibleCents) return [];
  const assumption: Assumption = { kind: 'deductibleAppliedAgain', deductibleCents };
  return [assumeDeductible(assumption, base, deductibleCents)];
}

export function assumeDeductibleAlreadyMet(base: Payout): Scenario[] {
  if (base.deductibleAppliedCents === 0) return [];
  return [assumeDeductible({ kind: 'deductibleAlreadyMet' }, base, 0)];
}

/** The second deductible is taken in full; the first is its remainder or is also taken in full. */
export function assumeSecondDeductible(base: Payout): Scenario[] {
  const { deductibleCents } = base.terms;
  return [base.deductibleRemainingCents, deductibleCents]
    .filter((firstDeductibleCents) => firstDeductibleCents > 0)
    .map((firstDeductibleCents) =>
      assumeDeductible(
        { kind: 'secondDeductible', firstDeductibleCents },
        base,
        firstDeductibleCents + deductibleCents,
      ),
    );
}
