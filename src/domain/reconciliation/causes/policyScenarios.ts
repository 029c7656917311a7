import type { Policy } from '../../records/policy';
import { compareClaims } from '../compareClaims';
import { isSameDeductibleScope } from '../deductibleScope';
import { getAnniversary, getPolicyYearIndex } from '../policyYearRange';
import { type ClaimTotals, reconcileTotals } from '../reconcileClaims';
import type { Reconciliation } from '../reconciliation';
import type { Assumption, Scenario } from './differenceCause';
import { setCalculationOrder, setRate } from './policyEdits';
import { listOtherRates } from './termScenarios';

/** Returns the earlier claims that can change the remainders of `target`, in calculation order. */
export function listPrecedingClaims(
  policy: Policy,
  reconciliations: readonly Reconciliation[],
  target: Reconciliation,
): Reconciliation[] {
  const hasLifetimeScope =
    policy.deductibleBasis === 'perConditionLifetime' ||
    [policy, ...policy.termChanges].some(
      (terms) => terms.conditionLimit?.basis === 'perConditionLifetime',
    );
  const yearIndex = getPolicyYearIndex(policy.startDate, target.claim.treatmentDate);
  const firstDate = hasLifetimeScope ? '' : getAnniversary(policy.startDate, yearIndex);
  return reconciliations.filter(
    ({ claim }) => claim.treatmentDate >= firstDate && compareClaims(claim, target.claim) < 0,
  );
}

function rerunPolicy(
  assumption: Assumption,
  policy: Policy,
  precedingClaims: readonly ClaimTotals[],
  target: Reconciliation,
): Scenario {
  const payout = reconcileTotals(policy, [...precedingClaims, target]).get(target.claim.id);
  if (payout === undefined) throw new Error(`claim ${target.claim.id} was not reconciled`);
  return { assumption, payout };
}

export function assumeOtherOrder(
  policy: Policy,
  precedingClaims: readonly Reconciliation[],
  target: Reconciliation,
): Scenario {
  const calculationOrder =
    target.terms.calculationOrder === 'deductibleFirst' ? 'rateFirst' : 'deductibleFirst';
  return rerunPolicy(
    { kind: 'calculationOrder', calculationOrder },
    setCalculationOrder(policy, calculationOrder),
    precedingClaims,
    target,
  );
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
  return [rerunPolicy({ kind: 'draftClaim', draftClaims }, policy, changedClaims, target)];
}

/**
 * With the rate first, another rate also changes how much of an unmet deductible the earlier claims
 * used, so they are rerun. `assumeOtherRates` changes the rate of the one claim only.
 */
export function assumeOtherPolicyRates(
  policy: Policy,
  precedingClaims: readonly Reconciliation[],
  target: Reconciliation,
): Scenario[] {
  const { terms, deductibleRemainingCents } = target;
  const isPartlyMet =
    deductibleRemainingCents > 0 && deductibleRemainingCents < terms.deductibleCents;
  if (terms.calculationOrder !== 'rateFirst' || !isPartlyMet) return [];
  return listOtherRates(terms.ratePct).map((ratePct) =>
    rerunPolicy(
      { kind: 'differentRate', ratePct },
      setRate(policy, target.claim, ratePct),
      precedingClaims,
      target,
    ),
  );
}
