import type { CollectionName } from '../../domain/records/collections';
import type { CommandContext } from '../commandContext';
import { type CommandResult, RECORD_NOT_FOUND, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';

/** Deletes the record, every record that belongs to it, and their attachment files. */
export function deleteRecord(
  context: CommandContext,
  name: CollectionName,
  id: string,
): CommandResult {
  return runTransaction(context, (transaction) => {
    if (transaction.getRecord(name, id) === undefined) return RECORD_NOT_FOUND;
    transaction.removeRecord(name, id);
    return SUCCESS;
  });
}
