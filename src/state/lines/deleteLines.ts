import { validateLineCount } from '../../domain/lines/validateLine';
import type { InvoiceLine } from '../../domain/records/invoiceLine';
import type { CommandContext } from '../commandContext';
import {
  type CommandResult,
  createSuccess,
  RECORD_NOT_FOUND,
  rejectInput,
  SUCCESS,
} from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import { findClaimLines, type LineSelection } from './findClaimLines';

export type DeletedLines = { claimId: string; lines: InvoiceLine[] };

/** Returns what `restoreLines` needs to undo the deletion. */
export function deleteLines(
  context: CommandContext,
  selection: LineSelection,
): CommandResult<DeletedLines> {
  return runTransaction(context, (transaction) => {
    const lines = findClaimLines(transaction, selection);
    if (lines === undefined) return RECORD_NOT_FOUND;
    for (const line of lines) transaction.removeRecord('invoiceLines', line.id);
    return createSuccess({ claimId: selection.claimId, lines });
  });
}

/** Restores deleted lines at their earlier positions. */
export function restoreLines(
  context: CommandContext,
  { claimId, lines }: DeletedLines,
): CommandResult {
  return runTransaction(context, (transaction) => {
    if (transaction.getRecord('claims', claimId) === undefined) return RECORD_NOT_FOUND;
    const missingLines = lines.filter(({ id }) => !transaction.getRecord('invoiceLines', id));
    const currentCount = transaction.listChildren('invoiceLines', claimId).length;
    const countMessage = validateLineCount(currentCount, missingLines.length);
    if (countMessage !== undefined) return rejectInput(countMessage);
    for (const line of missingLines) transaction.putRecord('invoiceLines', line);
    return SUCCESS;
  });
}
