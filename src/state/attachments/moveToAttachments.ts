import type { DeviceServices } from '../../services/services';
import { discardFiles } from '../../storage/discardFiles';
import { type CommandResult, createSuccess, WRITE_FAILED } from '../commandResult';

/** Moves the temporary file to a unique name in the attachments directory, and returns that name. */
export async function moveToAttachments(
  services: DeviceServices,
  temporaryUri: string,
  extension: 'jpg' | 'pdf',
): Promise<CommandResult<string>> {
  const { fileStore, idGenerator, logger } = services;
  const attachmentUri = `${idGenerator.createId()}.${extension}`;
  try {
    await fileStore.moveFile(temporaryUri, fileStore.getFileUri('attachments', attachmentUri));
    return createSuccess(attachmentUri);
  } catch (error) {
    logger.logError('attachments.moveFailed', error);
    discardFiles(services, [temporaryUri]);
    return WRITE_FAILED;
  }
}
