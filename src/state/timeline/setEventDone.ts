import type { CommandContext } from '../commandContext';
import { type CommandResult, RECORD_NOT_FOUND, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';

export function setEventDone(
  context: CommandContext,
  eventId: string,
  isDone: boolean,
): CommandResult {
  return runTransaction(context, (transaction) => {
    const event = transaction.getRecord('timelineEvents', eventId);
    if (event === undefined) return RECORD_NOT_FOUND;
    transaction.putRecord('timelineEvents', { ...event, done: isDone });
    return SUCCESS;
  });
}
