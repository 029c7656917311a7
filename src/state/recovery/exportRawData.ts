import { writeRawDataArchive } from '../../storage/backup/writeRawDataArchive';
import { createExportDocument } from '../backup/createExportDocument';
import type { CommandContext } from '../commandContext';
import { shareDocument } from '../documents/shareDocument';
import { runFileTask, type TaskOptions, type TaskResult } from '../files/runFileTask';

/** Shares a ZIP of the store, snapshots and attachments exactly as they are, in any load status. */
export function exportRawData(
  context: CommandContext,
  options: TaskOptions = {},
): Promise<TaskResult> {
  const { services } = context;
  return runFileTask(context, 'rawData.exportFailed', options, async () => {
    const document = await createExportDocument(services, 'pet-claims-raw-data', 'zip', (uri) =>
      writeRawDataArchive(services, uri, options),
    );
    return shareDocument(context, document);
  });
}
