import type { Policy } from '../../records/policy';
import { calculateInOrder } from '../calculateInOrder';
import { calculatePayout, calculateSteps, type Payout } from '../calculatePayout';
import type { ClaimTotals } from '../claimTotals';
import { compareClaims } from '../compareClaims';
import { isSameDeductibleScope } from '../deductibleScope';
import { getAnniversary, getPolicyYearIndex } from '../policyYearRange';
import type { Reconciliation } from '../reconciliation';
import type { Scenario } from './differenceCause';
import { setCalculationOrder, setRate } from './policyEdits';

const COMMON_RATES_PCT = [50, 55, 60, 65, 70, 75, 80, 85, 90, 95, 100];

/** Returns the earlier claims that can change the remainders of `target`, in calculation order. */
export function listPrecedingClaims(
  policy: Policy,
  reconciliations: readonly Reconciliation[],
  target: Reconciliation,
): Reconciliation[] {
  const allTerms = [policy, ...policy.termChanges];
  const hasLifetimeScope =
    policy.deductibleBasis === 'perConditionLifetime' ||
    allTerms.some((terms) => terms.conditionLimit?.basis === 'perConditionLifetime');
  const hasSharedScope =
    policy.deductibleBasis === 'policyYear' ||
    allTerms.some((terms) => terms.annualLimitCents !== undefined);
  const yearIndex = getPolicyYearIndex(policy.startDate, target.claim.treatmentDate);
  const firstDate = hasLifetimeScope ? '' : getAnniversary(policy.startDate, yearIndex);
  return reconciliations.filter(
    ({ claim, conditionKey }) =>
      (hasSharedScope || conditionKey === target.conditionKey) &&
      claim.treatmentDate >= firstDate &&
      compareClaims(claim, target.claim) < 0,
  );
}

/** Returns the payout of `target` under `policy`, and whether a limit reduced it or an earlier one. */
function rerunPolicy(
  policy: Policy,
  precedingClaims: readonly ClaimTotals[],
  target: Reconciliation,
): { payout: Payout; isLimitReached: boolean } {
  let payout: Payout = target;
  let isLimitReached = false;
  calculateInOrder(policy, precedingClaims.concat(target), (totals, terms, remainders) => {
    if (totals === target) payout = calculatePayout({ ...target, ...remainders, terms });
    const steps = calculateSteps(totals, terms, remainders);
    isLimitReached ||= steps.expectedCents < steps.reimbursableCents;
    return steps;
  });
  return { payout, isLimitReached };
}

export function assumeOtherOrder(
  policy: Policy,
  precedingClaims: readonly Reconciliation[],
  target: Reconciliation,
): Scenario {
  const calculationOrder =
    target.terms.calculationOrder === 'deductibleFirst' ? 'rateFirst' : 'deductibleFirst';
  const changedPolicy = setCalculationOrder(policy, calculationOrder);
  const { payout } = rerunPolicy(changedPolicy, precedingClaims, target);
  return { assumption: { kind: 'calculationOrder', calculationOrder }, payout };
}

export function assumeDraftsTookNoDeductible(
  policy: Policy,
  precedingClaims: readonly Reconciliation[],
  target: Reconciliation,
): Scenario[] {
  const drafts = new Set(
    precedingClaims.filter(
      ({ claim }) => claim.status === 'draft' && isSameDeductibleScope(policy, claim, target.claim),
    ),
  );
  if (![...drafts].some((draft) => draft.deductibleAppliedCents > 0)) return [];

  const changedClaims = precedingClaims.map((totals) =>
    drafts.has(totals) ? { ...totals, isDeductibleWaived: true } : totals,
  );
  const draftClaims = [...drafts].map(({ claim }) => claim);
  const { payout } = rerunPolicy(policy, changedClaims, target);
  return [{ assumption: { kind: 'draftClaim', draftClaims }, payout }];
}

/** The nearest rate comes first, because a limit can make several rates give the same amount. */
function listOtherRates(currentRatePct: number): number[] {
  const getDistance = (ratePct: number): number => Math.abs(ratePct - currentRatePct);
  return COMMON_RATES_PCT.filter((ratePct) => ratePct !== currentRatePct).sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
}

/**
 * Whether `target` comes to the same amount at each common rate, whether or not the earlier claims
 * have that rate too. While no limit applies, a higher rate never leaves more of a deductible or
 * a limit, so the lowest and the highest rate decide it for all.
 */
function isIndependentOfEarlierRates(
  policy: Policy,
  precedingClaims: readonly Reconciliation[],
  target: Reconciliation,
): boolean {
  const ratesPct = [Math.max(...COMMON_RATES_PCT)];
  // With the deductible first, the rate has no effect on it.
  if (target.terms.calculationOrder === 'rateFirst') ratesPct.push(Math.min(...COMMON_RATES_PCT));
  return ratesPct.every((ratePct) => {
    const changedPolicy = setRate(policy, target.claim, ratePct);
    const { payout, isLimitReached } = rerunPolicy(changedPolicy, precedingClaims, target);
    return payout.deductibleRemainingCents === target.deductibleRemainingCents && !isLimitReached;
  });
}

/**
 * Looks for a rate that gives the payment, on `target` alone or on the earlier claims too, where it
 * changes how much of the deductible and the limits they used.
 */
export function findOtherRate(
  policy: Policy,
  precedingClaims: readonly Reconciliation[],
  target: Reconciliation,
): Scenario[] {
  const isMatch = (payout: Payout): boolean => payout.expectedCents === target.paidCents;
  // This usually spares a rerun of `precedingClaims` for each rate.
  const isIndependent = isIndependentOfEarlierRates(policy, precedingClaims, target);

  for (const ratePct of listOtherRates(target.terms.ratePct)) {
    const claimPayout = calculatePayout({ ...target, terms: { ...target.terms, ratePct } });
    if (isIndependent && !isMatch(claimPayout)) continue;
    const changedPolicy = setRate(policy, target.claim, ratePct);
    const policyPayout = rerunPolicy(changedPolicy, precedingClaims, target).payout;
    const isPolicyWide = isMatch(policyPayout);
    const payout = isPolicyWide ? policyPayout : claimPayout;
    if (isMatch(payout)) {
      return [{ assumption: { kind: 'differentRate', ratePct, isPolicyWide }, payout }];
    }
  }
  return [];
}
