import type { LocalDocument } from '../../services/localDocument';
import { writeBackupArchive, writeBackupJson } from '../../storage/backup/writeBackupFile';
import type { CommandContext } from '../commandContext';
import { createSuccess } from '../commandResult';
import { runFileTask, type TaskOptions, type TaskResult } from '../files/runFileTask';
import { createCurrentBackup } from './createCurrentBackup';
import { createExportDocument } from './createExportDocument';

export type BackupKind = 'withAttachments' | 'recordsOnly';

export type BackupFile = {
  document: LocalDocument;
  sizeBytes: number;
  createdAt: string;
  /** The store's revision when the file was written. */
  revision: number;
};

const BASE_NAME = 'pet-claims-backup';

/** Writes a backup to the temporary directory: a ZIP with attachments, or JSON without. */
export function createBackupFile(
  context: CommandContext,
  kind: BackupKind,
  options: TaskOptions = {},
): Promise<TaskResult<BackupFile>> {
  const { services } = context;
  return runFileTask(context, 'backup.exportFailed', options, async () => {
    const backup = createCurrentBackup(context);
    const document =
      kind === 'withAttachments'
        ? await createExportDocument(services, BASE_NAME, 'zip', (uri) =>
            writeBackupArchive(services, uri, backup, options),
          )
        : await createExportDocument(services, BASE_NAME, 'json', (uri) =>
            writeBackupJson(services, uri, backup),
          );
    return createSuccess({
      document,
      sizeBytes: services.fileStore.getSizeBytes(document.uri) ?? 0,
      createdAt: backup.createdAt,
      revision: backup.meta.revision,
    });
  });
}
