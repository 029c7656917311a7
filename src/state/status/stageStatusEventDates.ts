import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { Claim, ClaimStatus } from '../../domain/records/claim';
import { findLatestStatusChange } from '../../domain/status/statusHistory';
import { getEventDate } from '../../domain/timeline/describeEvent';
import { toEventInstant } from '../../domain/timeline/toEventInstant';
import type { Transaction } from '../transaction/transaction';

function stageEventDate(
  transaction: Transaction,
  claimId: string,
  statuses: ClaimStatus[],
  date: CalendarDate | undefined,
): void {
  const event = findLatestStatusChange(
    transaction
      .listChildren('timelineEvents', claimId)
      .filter(({ nextStatus }) => nextStatus !== undefined && statuses.includes(nextStatus)),
  );
  if (event === undefined || date === undefined || getEventDate(event) === date) return;
  transaction.putRecord('timelineEvents', { ...event, at: toEventInstant(date, transaction.now) });
}

/** Moves the submission and the latest decision on the timeline to the dates of an edited `claim`. */
export function stageStatusEventDates(
  transaction: Transaction,
  previousClaim: Claim,
  claim: Claim,
): void {
  if (claim.submittedDate !== previousClaim.submittedDate) {
    stageEventDate(transaction, claim.id, ['submitted'], claim.submittedDate);
  }
  if (claim.decisionDate !== previousClaim.decisionDate) {
    stageEventDate(transaction, claim.id, ['paid', 'denied'], claim.decisionDate);
  }
}
