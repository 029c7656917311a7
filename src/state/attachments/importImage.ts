import { MAX_IMAGE_EDGE_PIXELS } from '../../domain/inputLimits';
import { discardFiles } from '../../storage/discardFiles';
import type { CommandContext } from '../commandContext';
import { type CommandResult, rejectInput, requirePro } from '../commandResult';
import { isProAtom } from '../entitlement/entitlementAtom';
import { moveToAttachments } from './moveToAttachments';

/**
 * Copies the image at `sourceUri` into the attachments directory, scaled down and without
 * metadata, and returns its attachment URI. A decoded image is large, so callers import one at a time.
 */
export async function importImage(
  { store, services }: CommandContext,
  sourceUri: string,
): Promise<CommandResult<string>> {
  if (!store.get(isProAtom)) return requirePro('attachments');
  let jpegUri: string;
  try {
    jpegUri = await services.imageProcessor.createJpegCopy(sourceUri, MAX_IMAGE_EDGE_PIXELS);
  } catch (error) {
    services.logger.logError('attachments.imageUnreadable', error);
    return rejectInput(
      'A photo couldn’t be read. If it is in the cloud, download it and try again.',
    );
  } finally {
    // A picker's copy still holds the location data. Any other source is the user's own photo.
    const isPickerCopy = sourceUri.startsWith(services.fileStore.getFileUri('temporary', ''));
    if (isPickerCopy) discardFiles(services, [sourceUri]);
  }
  return moveToAttachments(services, jpegUri, 'jpg');
}
