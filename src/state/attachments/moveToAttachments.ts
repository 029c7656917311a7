import type { DeviceServices } from '../../services/services';
import { discardFiles } from '../../storage/discardFiles';
import type { CommandResult } from '../commandResult';
import { succeed, WRITE_FAILED } from '../commandResults';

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
    return succeed(attachmentUri);
  } catch (error) {
    logger.logError('attachments.moveFailed', error);
    discardFiles(services, [temporaryUri]);
    return WRITE_FAILED;
  }
}
