import { installAttachments } from '../../storage/backup/installAttachments';
import { discardFiles } from '../../storage/discardFiles';
import type { CommandContext } from '../commandContext';
import { SUCCESS } from '../commandResult';
import { recordCurrentDifferences } from '../discrepancies/recordCurrentDifferences';
import { isProAtom } from '../entitlement/entitlementAtom';
import { runFileTask, type TaskOptions, type TaskResult } from '../files/runFileTask';
import { loadStatusAtom } from '../load/loadStatusAtom';
import { petsAtom } from '../records/recordAtoms';
import { enableReminders } from '../reminders/reminderSetting';
import { runTransaction } from '../transaction/runTransaction';
import { discardInspectedBackup, type InspectedBackup } from './inspectBackup';

/**
 * Replaces every record with those of `inspected` in one transaction, also during recovery.
 * Whatever the result, `inspected` cannot be used again.
 */
export async function restoreBackup(
  context: CommandContext,
  inspected: InspectedBackup,
  options: TaskOptions = {},
): Promise<TaskResult> {
  const { store, services } = context;
  const { backup } = inspected.staged;
  const hadRecords = store.get(petsAtom).length > 0;

  const result = await runFileTask(context, 'backup.restoreFailed', options, async () => {
    const installed = await installAttachments(services, inspected.staged, options);
    const transactionResult = runTransaction(context, (transaction) => {
      // The device's own settings stay, unless they were lost with the store.
      if (store.get(loadStatusAtom) !== 'ready') {
        transaction.updateMeta({ disclaimerAcceptedAt: backup.meta.disclaimerAcceptedAt });
      }
      transaction.updateMeta({
        lastExportedAt: backup.createdAt,
        firstUnexportedChangeAt: undefined,
        exportPromptDismissedAt: undefined,
      });
      transaction.replaceAll(installed.collections);
      return SUCCESS;
    });
    if (!transactionResult.ok) discardFiles(services, installed.addedFileUris);
    return transactionResult;
  });
  discardInspectedBackup(context, inspected);
  if (!result.ok) return result;

  // A backup made on the free tier has no history rows. After a failure, the next launch adds them.
  if (store.get(isProAtom)) recordCurrentDifferences(context);
  // A new phone continues the reminders, and needs its own permission for them.
  if (!hadRecords && backup.meta.areRemindersEnabled) await enableReminders(context);
  return result;
}
