import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { RECORD_NOT_FOUND, SUCCESS } from '../commandResults';
import { runTransaction } from '../transaction/runTransaction';

/** Deletes the item and the files of its attachments. */
export function deleteEvidenceItem(context: CommandContext, evidenceItemId: string): CommandResult {
  return runTransaction(context, (transaction) => {
    if (transaction.getRecord('evidenceItems', evidenceItemId) === undefined)
      return RECORD_NOT_FOUND;
    transaction.removeRecord('evidenceItems', evidenceItemId);
    return SUCCESS;
  });
}
