import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import { stageEvent } from './saveEvent';

export type CallLogInput = {
  callEventId: string;
  followUpEventId: string;
  claimId: string;
  summary: string;
  contactRef?: string;
  followUpDate?: CalendarDate;
};

/** Saves a call that ends now and, when `followUpDate` is set, its follow-up. */
export function logCall(context: CommandContext, input: CallLogInput): CommandResult {
  const { claimId, summary, contactRef, followUpDate } = input;
  return runTransaction(context, (transaction) => {
    const sharedValues = { claimId, contactRef, at: transaction.now };
    const callResult = stageEvent(transaction, {
      ...sharedValues,
      id: input.callEventId,
      type: 'call',
      summary,
    });
    if (!callResult.ok || followUpDate === undefined) return callResult;
    return stageEvent(transaction, {
      ...sharedValues,
      id: input.followUpEventId,
      type: 'followUp',
      summary: 'Follow up on the call',
      dueDate: followUpDate,
    });
  });
}
