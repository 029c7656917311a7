import type { Claim } from '../records/claim';
import type { StatusChangeInput } from './statusChangeInput';
import { isPaidOrDenied } from './statusTransitions';

/** Returns `claim` with the status and the dates of `input`. */
export function applyStatusToClaim(claim: Claim, input: StatusChangeInput): Claim {
  const nextClaim = {
    ...claim,
    status: input.nextStatus,
    submittedDate: input.submittedDate ?? claim.submittedDate,
  };
  if (!isPaidOrDenied(input.nextStatus)) return nextClaim;
  return { ...nextClaim, decisionDate: input.decisionDate, appealDueDate: input.appealDueDate };
}
