import { listAttachmentUris } from '../../storage/attachmentUris';
import type { CommandContext } from '../commandContext';
import { collectionsAtom } from '../records/recordAtoms';
import { deleteUnusedFile } from './deleteFiles';

/** Deletes the files of those `importedUris` that no saved record names. */
export function discardUnsavedAttachments(
  { store, services }: CommandContext,
  importedUris: readonly string[],
): void {
  if (importedUris.length === 0) return;
  const savedUris = listAttachmentUris(store.get(collectionsAtom));
  for (const uri of importedUris) {
    if (!savedUris.has(uri))
      deleteUnusedFile(services, services.fileStore.getFileUri('attachments', uri));
  }
}
