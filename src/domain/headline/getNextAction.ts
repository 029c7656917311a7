import { estimatePendingCovered } from '../reconciliation/estimates';
import type { Reconciliation } from '../reconciliation/reconciliation';
import { getClaimOutcome } from './claimOutcome';

export type NextAction =
  | 'markSubmitted'
  | 'recordDecision'
  | 'recordAppealOutcome'
  | 'addLines'
  | 'decideLines'
  | 'prepareCall'
  | 'viewPolicyYear';

export function getNextAction(
  reconciliation: Reconciliation,
  hasOpenDifference: boolean,
): NextAction {
  const { claim, lineTotals } = reconciliation;
  if (claim.status === 'draft') return 'markSubmitted';
  if (claim.status === 'submitted' || claim.status === 'pending') return 'recordDecision';
  if (claim.status === 'appealed') return 'recordAppealOutcome';
  if (lineTotals.lineCount === 0) return 'addLines';
  if (estimatePendingCovered(reconciliation) !== undefined) return 'decideLines';

  const needsCall =
    hasOpenDifference ||
    claim.status === 'denied' ||
    lineTotals.disputedLineCount > 0 ||
    getClaimOutcome(reconciliation) === 'nothingPaid';
  return needsCall ? 'prepareCall' : 'viewPolicyYear';
}
