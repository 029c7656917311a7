import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { Claim, ClaimStatus } from '../../domain/records/claim';
import { findLatestStatusChange } from '../../domain/status/statusHistory';
import { getEventDate } from '../../domain/timeline/describeEvent';
import { toEventInstant } from '../../domain/timeline/toEventInstant';
import type { Transaction } from '../transaction/transaction';
import { stageStatusEventOrder } from './stageStatusEventOrder';

/** Moves the latest change to one of `statuses`, and the events that took their date from it. */
function stageEventDate(
  transaction: Transaction,
  claimId: string,
  statuses: ClaimStatus[],
  date: CalendarDate | undefined,
): void {
  const events = transaction.listChildren('timelineEvents', claimId);
  const statusEvent = findLatestStatusChange(
    events.filter(({ nextStatus }) => nextStatus !== undefined && statuses.includes(nextStatus)),
  );
  if (statusEvent === undefined || date === undefined) return;

  const dependentEvents = events.filter(
    (event) =>
      event.type !== 'statusChange' &&
      statusEvent.undoState?.createdEventIds.includes(event.id) &&
      getEventDate(event) === getEventDate(statusEvent),
  );
  const at = toEventInstant(date, transaction.now);
  for (const event of [statusEvent, ...dependentEvents]) {
    transaction.putRecord('timelineEvents', { ...event, at });
  }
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
  stageStatusEventOrder(transaction, claim.id);
}
