import type { Collections } from '../../domain/records/collections';
import { listAttachmentUris } from '../../storage/attachmentUris';
import { filterUrisNamedBySnapshots } from '../../storage/snapshots/snapshotFiles';
import type { CommandContext } from '../commandContext';
import { loadStatusAtom } from '../load/loadStatusAtom';
import { collectionsAtom } from '../records/recordAtoms';

/** Deletes the files that `previousCollections` named and that are now unused. */
export function deleteDroppedAttachments(
  context: CommandContext,
  previousCollections: Collections,
): void {
  const { pets, evidenceItems } = context.store.get(collectionsAtom);
  if (pets === previousCollections.pets && evidenceItems === previousCollections.evidenceItems) {
    return;
  }
  deleteIfUnused(context, () => Array.from(listAttachmentUris(previousCollections)));
}

/**
 * Deletes every unused file, such as one that an interrupted command left. Call it once after the
 * first render: later, an open form can hold a file whose record is not saved yet.
 */
export function deleteUnusedAttachments(context: CommandContext): void {
  if (context.store.get(loadStatusAtom) !== 'ready') return;
  deleteIfUnused(context, () => context.services.fileStore.listFileNames('attachments'));
}

/** A file is unused when neither a record nor a snapshot names it. */
function deleteIfUnused(
  { store, services }: CommandContext,
  listCandidateUris: () => string[],
): void {
  const { fileStore, logger } = services;
  try {
    const recordUris = listAttachmentUris(store.get(collectionsAtom));
    const uris = listCandidateUris().filter((uri) => !recordUris.has(uri));
    const snapshotUris = new Set(filterUrisNamedBySnapshots(fileStore, uris));
    for (const uri of uris) {
      if (!snapshotUris.has(uri)) fileStore.deleteFile(fileStore.getFileUri('attachments', uri));
    }
  } catch (error) {
    // The records are already consistent, and the next launch deletes the remaining files.
    logger.logError('attachments.deletionFailed', error);
  }
}
