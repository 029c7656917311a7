import type { DeviceServices } from '../../services/services';

/** Logs a failure instead of throwing: a leftover file is removed at a later launch. */
export function deleteUnusedFile({ fileStore, logger }: DeviceServices, uri: string): void {
  try {
    fileStore.deleteFile(uri);
  } catch (error) {
    logger.logError('attachments.deleteFailed', error);
  }
}

/** Deletes the file only when it is in the temporary directory, never a photo of the library. */
export function deleteTemporaryFile(services: DeviceServices, uri: string): void {
  if (uri.startsWith(services.fileStore.getFileUri('temporary', '')))
    deleteUnusedFile(services, uri);
}
