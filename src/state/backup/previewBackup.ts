import type { CommandContext } from '../commandContext';
import { viewDocument } from '../documents/viewDocument';
import type { TaskOptions, TaskResult } from '../files/runFileTask';
import { createBackupFile } from './createBackupFile';

/** Opens the records of a backup in the device's viewer. It does not count as an export. */
export async function previewBackup(
  context: CommandContext,
  options: TaskOptions = {},
): Promise<TaskResult> {
  const result = await createBackupFile(context, 'recordsOnly', options);
  return result.ok ? viewDocument(context, result.value.document) : result;
}
