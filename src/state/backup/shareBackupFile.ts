import type { CommandContext } from '../commandContext';
import { type CommandResult, SUCCESS } from '../commandResult';
import { shareDocument } from '../documents/shareDocument';
import { runTransaction } from '../transaction/runTransaction';
import type { BackupFile } from './createBackupFile';

/**
 * Opens the share sheet, then stores the time of the export. The sheet reports a cancel like a
 * share, so both count.
 */
export async function shareBackupFile(
  context: CommandContext,
  file: BackupFile,
): Promise<CommandResult> {
  const result = await shareDocument(context, file.document);
  if (!result.ok) return result;

  // The export succeeds even if this write fails, as it does while the store is read-only.
  runTransaction(context, (transaction) => {
    if (transaction.getMeta().revision === file.revision) {
      transaction.updateMeta({ firstUnexportedChangeAt: undefined });
    }
    transaction.updateMeta({ lastExportedAt: file.createdAt, exportPromptDismissedAt: undefined });
    return SUCCESS;
  });
  return SUCCESS;
}
