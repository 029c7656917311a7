import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { deleteRecord } from '../records/deleteRecord';

/** Deletes the item and the files of its attachments. */
export function deleteEvidenceItem(context: CommandContext, evidenceItemId: string): CommandResult {
  return deleteRecord(context, 'evidenceItems', evidenceItemId);
}
