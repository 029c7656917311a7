import { estimatePendingCovered } from '../reconciliation/estimates';
import { isDecidedStatus, type Reconciliation } from '../reconciliation/reconciliation';

export type ClaimOutcome =
  | 'undecided'
  | 'paidBeforeLines'
  | 'underpaid'
  | 'overpaid'
  | 'disputed'
  | 'appealed'
  | 'denied'
  | 'linesPending'
  | 'appliedToDeductible'
  | 'nothingPaid'
  | 'matched';

/** Without a decided charge, `expectedCents` is 0 only because nothing has been entered. */
function hasDecidedCharge(reconciliation: Reconciliation): boolean {
  const { lineCount, chargeCents, pendingChargeCents } = reconciliation.lineTotals;
  if (estimatePendingCovered(reconciliation) === undefined) return lineCount > 0;
  return pendingChargeCents < chargeCents;
}

/** Returns the highest-priority outcome that applies to a claim. Only `matched` is the success state. */
export function getClaimOutcome(reconciliation: Reconciliation): ClaimOutcome {
  const { claim, lineTotals, diffCents } = reconciliation;
  if (!isDecidedStatus(claim.status)) return 'undecided';
  const isPaid = claim.status === 'paid' || reconciliation.paidCents > 0;
  if (isPaid && !hasDecidedCharge(reconciliation)) return 'paidBeforeLines';
  if (reconciliation.isFlagged) return diffCents < 0 ? 'underpaid' : 'overpaid';
  if (lineTotals.disputedLineCount > 0) return 'disputed';
  if (claim.status === 'appealed' || claim.status === 'denied') return claim.status;
  if (estimatePendingCovered(reconciliation) !== undefined) return 'linesPending';
  if (reconciliation.paidCents > 0) return 'matched';
  return isAbsorbedByDeductible(reconciliation) ? 'appliedToDeductible' : 'nothingPaid';
}

export function isAbsorbedByDeductible(reconciliation: Reconciliation): boolean {
  return reconciliation.deductibleAppliedCents > 0 && reconciliation.reimbursableCents === 0;
}
