import { hasSameTerms } from '../policies/termsEdit';
import type { Policy, PolicyTerms } from '../records/policy';
import type { PolicyRecords } from '../records/policyRecords';
import { calculateInOrder } from './calculateInOrder';
import { calculateSteps, type Remainders } from './calculatePayout';
import { type ClaimTotals, sumClaims } from './claimTotals';
import { isDecidedStatus, type Reconciliation } from './reconciliation';

function reconcileClaim(
  totals: ClaimTotals,
  terms: PolicyTerms,
  remainders: Remainders,
): Reconciliation {
  const steps = calculateSteps(totals, terms, remainders);
  const diffCents = totals.paidCents - steps.expectedCents;
  // The properties are listed because a spread or `Object.assign` per claim is slow on Hermes.
  return {
    claim: totals.claim,
    conditionKey: totals.conditionKey,
    lineTotals: totals.lineTotals,
    billedCents: totals.billedCents,
    allowedCents: totals.allowedCents,
    isDeductibleWaived: totals.isDeductibleWaived,
    paidCents: totals.paidCents,
    paymentCount: totals.paymentCount,
    terms,
    deductibleRemainingCents: remainders.deductibleRemainingCents,
    annualLimitRemainingCents: remainders.annualLimitRemainingCents,
    conditionLimitRemainingCents: remainders.conditionLimitRemainingCents,
    deductibleAppliedCents: steps.deductibleAppliedCents,
    amountAfterRateCents: steps.amountAfterRateCents,
    reimbursableCents: steps.reimbursableCents,
    expectedCents: steps.expectedCents,
    diffCents,
    isFlagged: diffCents !== 0 && isDecidedStatus(totals.claim.status),
  };
}

function hasSameInputs(
  previous: Reconciliation,
  terms: PolicyTerms,
  remainders: Remainders,
): boolean {
  return (
    hasSameTerms(previous.terms, terms) &&
    previous.deductibleRemainingCents === remainders.deductibleRemainingCents &&
    previous.annualLimitRemainingCents === remainders.annualLimitRemainingCents &&
    previous.conditionLimitRemainingCents === remainders.conditionLimitRemainingCents
  );
}

/**
 * Runs the formula over `sortedTotals`, which are in `compareClaims` order. For an unchanged claim,
 * a caller can pass its previous reconciliation as the totals. The result then holds that same
 * object, unless the claim's terms or remainders have changed.
 */
export function reconcileTotals(
  policy: Policy,
  sortedTotals: readonly (ClaimTotals | Reconciliation)[],
): Map<string, Reconciliation> {
  const reconciliations = new Map<string, Reconciliation>();
  calculateInOrder(policy, sortedTotals, (totals, terms, remainders) => {
    const isCurrent = 'terms' in totals && hasSameInputs(totals, terms, remainders);
    const reconciliation = isCurrent ? totals : reconcileClaim(totals, terms, remainders);
    reconciliations.set(totals.claim.id, reconciliation);
    return reconciliation;
  });
  return reconciliations;
}

/** Returns the figures of every claim by claim id. The map iterates in `compareClaims` order. */
export function reconcileClaims(records: PolicyRecords): Map<string, Reconciliation> {
  return reconcileTotals(records.policy, sumClaims(records));
}
