import { revertClaimStatus } from '../../domain/status/applyStatusToClaim';
import { revertLine } from '../../domain/status/applyStatusToLines';
import { findLatestStatusChange } from '../../domain/status/statusHistory';
import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { RECORD_NOT_FOUND, SUCCESS } from '../commandResults';
import { runTransaction } from '../transaction/runTransaction';

/**
 * Reverts the status change of `eventId` with the payment and line decisions that it recorded.
 * Only a claim's latest change can be undone, so a repeated call does not undo a second one.
 */
export function undoStatusChange(context: CommandContext, eventId: string): CommandResult {
  return runTransaction(context, (transaction) => {
    const event = transaction.getRecord('timelineEvents', eventId);
    const claim = event && transaction.getRecord('claims', event.claimId);
    if (event?.undoState === undefined || claim === undefined) return RECORD_NOT_FOUND;
    const events = transaction.listChildren('timelineEvents', claim.id);
    if (findLatestStatusChange(events)?.id !== eventId) return RECORD_NOT_FOUND;

    const { undoState } = event;
    transaction.putRecord('claims', {
      ...revertClaimStatus(claim, undoState),
      updatedAt: transaction.now,
    });
    for (const replacedLine of undoState.replacedLines) {
      const line = transaction.getRecord('invoiceLines', replacedLine.previousValues.id);
      if (line?.claimId !== claim.id) continue;
      transaction.putRecord('invoiceLines', revertLine(line, replacedLine));
    }
    for (const { id } of events.filter(({ id }) => undoState.createdEventIds.includes(id))) {
      transaction.removeRecord('timelineEvents', id);
    }
    return SUCCESS;
  });
}
