import type { CalendarDate } from '../dates/calendarDate';
import type { Claim, ClaimStatus } from '../records/claim';
import { applyStatusToClaim } from './applyStatusToClaim';
import type { StatusChangeInput } from './statusChangeInput';
import { isPaidOrDenied } from './statusTransitions';

export type StatusStep = {
  previousStatus: ClaimStatus;
  nextStatus: ClaimStatus;
  date: CalendarDate;
};

/**
 * Returns the steps that a valid status change puts on the timeline. A skipped submission is one
 * of them, because its date is known. A skipped pending stage or appeal is not.
 */
export function listStatusSteps(
  claim: Claim,
  input: StatusChangeInput,
  today: CalendarDate,
): StatusStep[] {
  const { nextStatus } = input;
  const { submittedDate = today, decisionDate = today } = applyStatusToClaim(claim, input);
  const isDraft = claim.status === 'draft';
  const submission: StatusStep = {
    previousStatus: 'draft',
    nextStatus: 'submitted',
    date: submittedDate,
  };
  if (nextStatus === 'submitted') return [submission];

  let date = isDraft ? submittedDate : today;
  if (isPaidOrDenied(nextStatus)) date = decisionDate;
  if (nextStatus === 'appealed') date = input.appealDate ?? today;

  return isDraft
    ? [submission, { previousStatus: 'submitted', nextStatus, date }]
    : [{ previousStatus: claim.status, nextStatus, date }];
}
