import { listAttachmentUris } from '../../storage/attachmentUris';
import { discardFiles } from '../../storage/discardFiles';
import type { CommandContext } from '../commandContext';
import { collectionsAtom } from '../records/recordAtoms';

/** Deletes the files of those `attachmentUris` that no saved record names. */
export function discardUnnamedAttachments(
  { store, services }: CommandContext,
  attachmentUris: readonly string[],
): void {
  if (attachmentUris.length === 0) return;
  const namedUris = listAttachmentUris(store.get(collectionsAtom));
  const fileUris = attachmentUris
    .filter((uri) => !namedUris.has(uri))
    .map((uri) => services.fileStore.getFileUri('attachments', uri));
  discardFiles(services, fileUris);
}
