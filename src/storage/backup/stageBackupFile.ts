import type { FileReader } from '../../services/fileStore';
import type { TaskOptions } from './progressTracker';
import { readBackupJson } from './readBackupJson';
import { checkRecordsSize } from './sizeLimits';
import type { StagedBackup } from './stagedBackup';
import type { FileServices } from './temporaryFiles';

// The content decides the kind: mail and cloud apps change file names.
function isZipFile(reader: FileReader): boolean {
  return String.fromCharCode(...reader.readBytes(0, 2)) === 'PK';
}

/** Validates all of a JSON or ZIP backup. Rejects with `InvalidDataError` for the first problem. */
export async function stageBackupFile(
  services: FileServices,
  uri: string,
  options: TaskOptions,
): Promise<StagedBackup> {
  const reader = services.fileStore.openReader(uri);
  try {
    if (isZipFile(reader)) {
      const { stageBackupArchive } = await import('./stageBackupArchive');
      return await stageBackupArchive(services, reader, options);
    }
    checkRecordsSize(reader.sizeBytes);
    return { backup: readBackupJson(services.fileStore, uri), temporaryUris: new Map() };
  } finally {
    reader.close();
  }
}
