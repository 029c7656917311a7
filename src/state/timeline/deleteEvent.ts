import type { TimelineEvent } from '../../domain/records/timelineEvent';
import type { CommandContext } from '../commandContext';
import { type CommandResult, createSuccess, RECORD_NOT_FOUND, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';

/** Returns the deleted event for `restoreEvent`. A status change is undone, never deleted. */
export function deleteEvent(
  context: CommandContext,
  eventId: string,
): CommandResult<TimelineEvent> {
  return runTransaction(context, (transaction) => {
    const event = transaction.getRecord('timelineEvents', eventId);
    if (event === undefined || event.type === 'statusChange') return RECORD_NOT_FOUND;
    transaction.removeRecord('timelineEvents', eventId);
    return createSuccess(event);
  });
}

export function restoreEvent(context: CommandContext, event: TimelineEvent): CommandResult {
  return runTransaction(context, (transaction) => {
    if (transaction.getRecord('claims', event.claimId) === undefined) return RECORD_NOT_FOUND;
    transaction.putRecord('timelineEvents', event);
    return SUCCESS;
  });
}
