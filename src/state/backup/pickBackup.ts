import { MAX_BACKUP_ARCHIVE_BYTES } from '../../domain/inputLimits';
import type { CommandContext } from '../commandContext';
import { pickDocument } from '../documents/pickDocument';
import { CANCELLED, type TaskOptions, type TaskResult } from '../files/runFileTask';
import { inspectBackup, type InspectedBackup } from './inspectBackup';

/** Lets the user pick a file, and inspects it. */
export async function pickBackup(
  context: CommandContext,
  options: TaskOptions = {},
): Promise<TaskResult<InspectedBackup>> {
  const result = await pickDocument(context, 'backup', MAX_BACKUP_ARCHIVE_BYTES);
  if (!result.ok) return result;
  return result.value === undefined ? CANCELLED : inspectBackup(context, result.value.uri, options);
}
