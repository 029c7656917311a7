import type { CommandContext } from '../commandContext';
import { rejectInput, SUCCESS } from '../commandResults';
import { createBackupFile } from './createBackupFile';
import type { TaskOptions, TaskResult } from './runFileTask';

/** Opens the records of a backup in the device's viewer. It does not count as an export. */
export async function previewBackup(
  context: CommandContext,
  options: TaskOptions = {},
): Promise<TaskResult> {
  const result = await createBackupFile(context, 'recordsOnly', options);
  if (!result.ok) return result;

  const { documentViewer, logger } = context.services;
  try {
    if ((await documentViewer.viewDocument(result.value.document)) === 'opened') return SUCCESS;
    return rejectInput('No app on this phone can show a JSON file. You can still export it.');
  } catch (error) {
    logger.logError('backup.previewFailed', error);
    return rejectInput('The viewer didn’t open. You can still export the backup.');
  }
}
