import { calculatePayout, type Payout } from '../calculatePayout';
import type { Assumption, Scenario } from './differenceCause';

const COMMON_RATES_PCT = [50, 55, 60, 65, 70, 75, 80, 85, 90, 95, 100];

function assumeDeductible(
  assumption: Assumption,
  base: Payout,
  deductibleRemainingCents: number,
): Scenario {
  return { assumption, payout: calculatePayout({ ...base, deductibleRemainingCents }) };
}

export function assumeDeductibleAppliedAgain(base: Payout): Scenario[] {
  const { deductibleCents } = base.terms;
  const metCents = deductibleCents - base.deductibleRemainingCents;
  if (metCents <= 0) return [];
  const assumption: Assumption = { kind: 'deductibleAppliedAgain', deductibleCents, metCents };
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
    .filter((firstCents) => firstCents > 0)
    .map((firstCents) =>
      assumeDeductible({ kind: 'secondDeductible' }, base, firstCents + deductibleCents),
    );
}

/** The nearest rate comes first, because a limit can make several rates give the same amount. */
export function listOtherRates(currentRatePct: number): number[] {
  const getDistance = (ratePct: number): number => Math.abs(ratePct - currentRatePct);
  return COMMON_RATES_PCT.filter((ratePct) => ratePct !== currentRatePct).sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
}

export function assumeOtherRates(base: Payout): Scenario[] {
  return listOtherRates(base.terms.ratePct).map((ratePct) => ({
    assumption: { kind: 'differentRate', ratePct },
    payout: calculatePayout({ ...base, terms: { ...base.terms, ratePct } }),
  }));
}
