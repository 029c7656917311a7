import { isTaskEvent } from '../../domain/timeline/isTaskEvent';
import { type EventInput, validateEventInput } from '../../domain/timeline/validateEventInput';
import type { CommandContext } from '../commandContext';
import { type CommandResult, RECORD_NOT_FOUND, rejectInput, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import type { Transaction } from '../transaction/transaction';

export function stageEvent(transaction: Transaction, input: EventInput): CommandResult {
  const { id, claimId, type, at, dueDate } = input;
  const previousEvent = transaction.getRecord('timelineEvents', id);
  if (transaction.getRecord('claims', claimId) === undefined) return RECORD_NOT_FOUND;
  if (previousEvent?.type === 'statusChange') return RECORD_NOT_FOUND;
  const error = validateEventInput(input, transaction.today);
  if (error !== undefined) return rejectInput(error.message, error.fieldName);

  const isPayment = type === 'payment';
  // A new due date reopens a task that was marked done.
  const isStillDone = previousEvent?.done === true && previousEvent.dueDate === dueDate;
  transaction.putRecord('timelineEvents', {
    id,
    claimId,
    type,
    at,
    summary: input.summary.trim(),
    contactRef: input.contactRef?.trim() || undefined,
    amountCents: isPayment ? input.amountCents : undefined,
    payee: isPayment ? input.payee : undefined,
    dueDate,
    done: isStillDone && isTaskEvent(input),
  });
  return SUCCESS;
}

/** Creates or updates an event of the user. A payment never changes the claim's status by itself. */
export function saveEvent(context: CommandContext, input: EventInput): CommandResult {
  return runTransaction(context, (transaction) => stageEvent(transaction, input));
}
