import { hasSameTerms, pickTerms } from '../policies/termsEdit';
import type { Policy, PolicyTerms } from '../records/policy';
import type { PolicyRecords } from '../records/policyRecords';
import { calculatePayout, type Remainders } from './calculatePayout';
import { type ClaimTotals, sumClaims } from './claimTotals';
import { getTermsOn } from './getTermsOn';
import { getAllowedCents, getBilledCents } from './lineTotals';
import { isDecidedStatus, type Reconciliation } from './reconciliation';
import { createScopeLookup, getRemainders, recordOverrides, recordPayout } from './usageLedger';

function reconcileClaim(
  { claim, lineTotals, paidCents, paymentCount }: ClaimTotals,
  terms: PolicyTerms,
  remainders: Remainders,
): Reconciliation {
  const payout = calculatePayout({
    // `terms` can be the whole policy, and a reconciliation can outlive an edit of its other fields.
    terms: pickTerms(terms),
    allowedCents: getAllowedCents(lineTotals, claim.allowedTotalOverrideCents),
    isDeductibleWaived: claim.isDeductibleWaived === true,
    deductibleRemainingCents: remainders.deductibleRemainingCents,
    annualLimitRemainingCents: remainders.annualLimitRemainingCents,
    conditionLimitRemainingCents: remainders.conditionLimitRemainingCents,
  });
  const diffCents = paidCents - payout.expectedCents;
  // The properties are listed because a spread or `Object.assign` per claim is slow on Hermes.
  return {
    terms: payout.terms,
    allowedCents: payout.allowedCents,
    isDeductibleWaived: payout.isDeductibleWaived,
    deductibleRemainingCents: payout.deductibleRemainingCents,
    annualLimitRemainingCents: payout.annualLimitRemainingCents,
    conditionLimitRemainingCents: payout.conditionLimitRemainingCents,
    deductibleAppliedCents: payout.deductibleAppliedCents,
    amountAfterRateCents: payout.amountAfterRateCents,
    reimbursableCents: payout.reimbursableCents,
    expectedCents: payout.expectedCents,
    claim,
    lineTotals,
    billedCents: getBilledCents(lineTotals),
    paidCents,
    paymentCount,
    diffCents,
    isFlagged: diffCents !== 0 && isDecidedStatus(claim.status),
  };
}

function hasSameInputs(
  previous: Reconciliation,
  totals: ClaimTotals,
  terms: PolicyTerms,
  remainders: Remainders,
): boolean {
  return (
    previous === totals &&
    hasSameTerms(previous.terms, terms) &&
    previous.deductibleRemainingCents === remainders.deductibleRemainingCents &&
    previous.annualLimitRemainingCents === remainders.annualLimitRemainingCents &&
    previous.conditionLimitRemainingCents === remainders.conditionLimitRemainingCents
  );
}

/**
 * Runs the formula over `sortedTotals`, which are in `compareClaims` order. For an unchanged claim,
 * a caller can pass its entry of `previousReconciliations` as the totals. The result then holds that
 * same object, unless the claim's terms or remainders have changed.
 */
export function reconcileTotals(
  policy: Policy,
  sortedTotals: readonly ClaimTotals[],
  previousReconciliations?: ReadonlyMap<string, Reconciliation>,
): Map<string, Reconciliation> {
  const reconciliations = new Map<string, Reconciliation>();
  const getScopes = createScopeLookup(policy);

  sortedTotals.forEach((totals) => {
    const { claim } = totals;
    const terms = getTermsOn(policy, claim.treatmentDate);
    const scopes = getScopes(claim.treatmentDate, claim.condition);
    recordOverrides(policy, terms, scopes, claim);
    const remainders = getRemainders(policy, terms, scopes);

    const previous = previousReconciliations?.get(claim.id);
    const reconciliation =
      previous !== undefined && hasSameInputs(previous, totals, terms, remainders)
        ? previous
        : reconcileClaim(totals, terms, remainders);
    recordPayout(policy, scopes, reconciliation);
    reconciliations.set(claim.id, reconciliation);
  });
  return reconciliations;
}

/** Returns the figures of every claim by claim id. The map iterates in `compareClaims` order. */
export function reconcileClaims(records: PolicyRecords): Map<string, Reconciliation> {
  return reconcileTotals(records.policy, sumClaims(records));
}
