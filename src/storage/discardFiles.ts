import type { DeviceServices } from '../services/services';

/** Deletes files that no record names. A failure is only logged: the next launch removes the file. */
export function discardFiles(
  { fileStore, logger }: Pick<DeviceServices, 'fileStore' | 'logger'>,
  uris: Iterable<string>,
): void {
  for (const uri of uris) {
    try {
      fileStore.deleteFile(uri);
    } catch (error) {
      logger.logError('file.discardFailed', error);
    }
  }
}
