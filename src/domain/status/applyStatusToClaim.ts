import type { Claim } from '../records/claim';
import type { StatusChangeInput } from './statusChangeInput';
import { isDecisionStatus } from './statusTransitions';
import type { StatusUndoState } from './statusUndoState';

/** Returns `claim` with the status and the dates of `input`. */
export function applyStatusToClaim(claim: Claim, input: StatusChangeInput): Claim {
  const nextClaim = {
    ...claim,
    status: input.nextStatus,
    submittedDate: input.submittedDate ?? claim.submittedDate,
  };
  if (!isDecisionStatus(input.nextStatus)) return nextClaim;
  return { ...nextClaim, decisionDate: input.decisionDate, appealDueDate: input.appealDueDate };
}

/** Reverts the status of `claim` and only those dates that the latest change set. */
export function revertClaimStatus(claim: Claim, undoState: StatusUndoState): Claim {
  const { status, submittedDate, decisionDate, appealDueDate } = undoState.previousClaimValues;
  const previousClaim = {
    ...claim,
    status,
    submittedDate: status === 'draft' ? submittedDate : claim.submittedDate,
  };
  if (!isDecisionStatus(claim.status)) return previousClaim;
  return { ...previousClaim, decisionDate, appealDueDate };
}
