import { getDiscrepancyState } from '../../domain/discrepancies/getDiscrepancyState';
import type { Discrepancy } from '../../domain/records/discrepancy';
import type { CommandContext } from '../commandContext';
import { type CommandResult, RECORD_NOT_FOUND, rejectInput, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import type { Transaction } from '../transaction/transaction';

function isLatestRow(transaction: Transaction, row: Discrepancy): boolean {
  return transaction.listChildren('discrepancies', row.claimId).at(-1)?.id === row.id;
}

/** Resolves an open row, or changes the note of a row that the user resolved before. */
export function resolveDiscrepancy(
  context: CommandContext,
  discrepancyId: string,
  note: string,
): CommandResult {
  return runTransaction(context, (transaction) => {
    const row = transaction.getRecord('discrepancies', discrepancyId);
    if (row === undefined) return RECORD_NOT_FOUND;
    const state = getDiscrepancyState(row, isLatestRow(transaction, row));
    if (state !== 'open' && state !== 'resolvedByUser') {
      return rejectInput('The amounts have changed since this entry');
    }
    transaction.putRecord('discrepancies', { ...row, resolved: true, note: note.trim() });
    return SUCCESS;
  });
}

/** Reverts the user's resolution of a claim's latest row, while the claim is still flagged. */
export function reopenDiscrepancy(context: CommandContext, discrepancyId: string): CommandResult {
  return runTransaction(context, (transaction) => {
    const row = transaction.getRecord('discrepancies', discrepancyId);
    if (row === undefined) return RECORD_NOT_FOUND;
    if (!isLatestRow(transaction, row) || !transaction.getReconciliation(row.claimId)?.isFlagged) {
      return rejectInput('The amounts have changed since this entry');
    }
    transaction.putRecord('discrepancies', { ...row, resolved: false, note: undefined });
    return SUCCESS;
  });
}
