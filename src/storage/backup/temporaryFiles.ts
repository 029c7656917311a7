import type { FileStore } from '../../services/fileStore';
import type { IdGenerator } from '../../services/idGenerator';
import type { Logger } from '../../services/logger';

export type FileServices = { fileStore: FileStore; idGenerator: IdGenerator; logger: Logger };

export function createTemporaryUri({ fileStore, idGenerator }: FileServices): string {
  return fileStore.getFileUri('temporary', `${idGenerator.createId()}.tmp`);
}

/** Deletes files that no record names. A failure is only logged: the next launch removes the file. */
export function discardFiles({ fileStore, logger }: FileServices, uris: Iterable<string>): void {
  for (const uri of uris) {
    try {
      fileStore.deleteFile(uri);
    } catch (error) {
      logger.logError('backup.discardFailed', error);
    }
  }
}
