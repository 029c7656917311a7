import { formatFileSize } from '../../domain/format/formatFileSize';
import { MAX_BACKUP_ARCHIVE_BYTES } from '../../domain/inputLimits';
import type { PickDocumentResult } from '../../services/documentPicker';
import type { CommandContext } from '../commandContext';
import { rejectInput } from '../commandResults';
import { inspectBackup, type InspectedBackup } from './inspectBackup';
import { CANCELLED, type TaskOptions, type TaskResult } from './runFileTask';

/** Lets the user pick a file, and inspects it. */
export async function pickBackup(
  context: CommandContext,
  options: TaskOptions = {},
): Promise<TaskResult<InspectedBackup>> {
  const { documentPicker, logger } = context.services;
  let picked: PickDocumentResult;
  try {
    picked = await documentPicker.pickDocument('backup', MAX_BACKUP_ARCHIVE_BYTES);
  } catch (error) {
    logger.logError('backup.pickFailed', error);
    return rejectInput(
      'It couldn’t be copied. Check that it has finished downloading and that this phone has free space.',
    );
  }

  if (picked.status === 'cancelled') return CANCELLED;
  if (picked.status === 'tooLarge') {
    return rejectInput(`It is over the limit of ${formatFileSize(MAX_BACKUP_ARCHIVE_BYTES)}.`);
  }
  return inspectBackup(context, picked.uri, options);
}
