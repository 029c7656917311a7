import { planStatusUndo } from '../../domain/status/planStatusUndo';
import type { CommandContext } from '../commandContext';
import { type CommandResult, RECORD_NOT_FOUND, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';

/**
 * Reverts the status change of `eventId` with the payment and line decisions that it recorded.
 * Only a claim's latest change can be undone, so a repeated call does not undo a second one.
 */
export function undoStatusChange(context: CommandContext, eventId: string): CommandResult {
  return runTransaction(context, (transaction) => {
    const event = transaction.getRecord('timelineEvents', eventId);
    const claim = event && transaction.getRecord('claims', event.claimId);
    if (claim === undefined) return RECORD_NOT_FOUND;
    const plan = planStatusUndo({
      claim,
      lines: transaction.listChildren('invoiceLines', claim.id),
      events: transaction.listChildren('timelineEvents', claim.id),
    });
    if (plan?.eventId !== eventId) return RECORD_NOT_FOUND;

    transaction.putRecord('claims', { ...plan.revertedClaim, updatedAt: transaction.now });
    for (const line of plan.revertedLines) transaction.putRecord('invoiceLines', line);
    for (const { id } of plan.removedEvents) transaction.removeRecord('timelineEvents', id);
    return SUCCESS;
  });
}
