import { listAttachmentUris } from '../../storage/attachmentUris';
import { listArchiveSources, sumSizeBytes } from '../../storage/backup/archiveLayout';
import type { CommandContext } from '../commandContext';
import { collectionsAtom } from '../records/recordAtoms';

export type AttachmentTotals = { fileCount: number; sizeBytes: number; missingFileCount: number };

/** Counts the attachment files that a backup would contain. */
export function measureAttachments({ store, services }: CommandContext): AttachmentTotals {
  const uris = listAttachmentUris(store.get(collectionsAtom));
  const files = listArchiveSources(services.fileStore, 'attachments', uris);
  return {
    fileCount: files.length,
    sizeBytes: sumSizeBytes(files),
    missingFileCount: uris.size - files.length,
  };
}
