import type { Policy } from '../../records/policy';
import { calculatePayout, type Payout } from '../calculatePayout';
import type { ClaimTotals } from '../claimTotals';
import { compareClaims } from '../compareClaims';
import { isEarlierDeductibleUse, isSameDeductibleScope } from '../deductibleScope';
import { getConditionKey } from '../getConditionKey';
import { getAnniversary, getPolicyYearIndex } from '../policyYearRange';
import { reconcileTotals } from '../reconcileClaims';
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
  const conditionKey = getConditionKey(target.claim.condition);
  return reconciliations.filter(
    ({ claim }) =>
      claim.treatmentDate >= firstDate &&
      (hasSharedScope || getConditionKey(claim.condition) === conditionKey) &&
      compareClaims(claim, target.claim) < 0,
  );
}

function rerunPolicy(
  policy: Policy,
  precedingClaims: readonly ClaimTotals[],
  target: Reconciliation,
): Payout {
  const payout = reconcileTotals(policy, [...precedingClaims, target]).get(target.claim.id);
  if (payout === undefined) throw new Error(`claim ${target.claim.id} was not reconciled`);
  return payout;
}

export function assumeOtherOrder(
  policy: Policy,
  precedingClaims: readonly Reconciliation[],
  target: Reconciliation,
): Scenario {
  const calculationOrder =
    target.terms.calculationOrder === 'deductibleFirst' ? 'rateFirst' : 'deductibleFirst';
  return {
    assumption: { kind: 'calculationOrder', calculationOrder },
    payout: rerunPolicy(setCalculationOrder(policy, calculationOrder), precedingClaims, target),
  };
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
    drafts.has(totals)
      ? { ...totals, claim: { ...totals.claim, isDeductibleWaived: true } }
      : totals,
  );
  const draftClaims = [...drafts].map(({ claim }) => claim);
  const payout = rerunPolicy(policy, changedClaims, target);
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
 * Looks for a rate that gives the payment, on `target` alone or on the earlier claims too, where it
 * changes how much of the deductible and the limits they used. Rerunning all `precedingClaims` for
 * each rate is slow, so a rate must first match with only those that used the deductible.
 */
export function findOtherRate(
  policy: Policy,
  precedingClaims: readonly Reconciliation[],
  target: Reconciliation,
): Scenario[] {
  const isMatch = (payout: Payout): boolean => payout.expectedCents === target.paidCents;
  const deductibleUses = precedingClaims.filter((other) =>
    isEarlierDeductibleUse(policy, other, target.claim),
  );

  for (const ratePct of listOtherRates(target.terms.ratePct)) {
    const changedPolicy = setRate(policy, target.claim, ratePct);
    const claimPayout = calculatePayout({ ...target, terms: { ...target.terms, ratePct } });
    if (!isMatch(claimPayout) && !isMatch(rerunPolicy(changedPolicy, deductibleUses, target))) {
      continue;
    }
    const policyPayout = rerunPolicy(changedPolicy, precedingClaims, target);
    const isPolicyWide = isMatch(policyPayout);
    const payout = isPolicyWide ? policyPayout : claimPayout;
    if (isMatch(payout)) {
      return [{ assumption: { kind: 'differentRate', ratePct, isPolicyWide }, payout }];
    }
  }
  return [];
}
