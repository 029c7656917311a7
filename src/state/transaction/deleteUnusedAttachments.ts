import type { Collections } from '../../domain/records/collections';
import { listAttachmentUris } from '../../storage/attachmentUris';
import { filterUrisNamedBySnapshots } from '../../storage/snapshots/snapshotFiles';
import type { CommandContext } from '../commandContext';
import { loadStatusAtom } from '../load/loadStatusAtom';
import { collectionsAtom } from '../records/recordAtoms';

/** Deletes the files that `previousCollections` named and that no record names now. */
export function deleteDroppedAttachments(
  context: CommandContext,
  previousCollections: Collections,
): void {
  const { pets, evidenceItems } = context.store.get(collectionsAtom);
  if (pets === previousCollections.pets && evidenceItems === previousCollections.evidenceItems) {
    return;
  }
  const previousUris = Array.from(listAttachmentUris(previousCollections));
  deleteAttachments(context, () => filterUnnamedUris(context, previousUris));
}

/**
 * Deletes every file that neither a record nor a snapshot names, such as one that an interrupted
 * command left. Call it once after the first render: later, an open form can hold a file whose
 * record is not saved yet.
 */
export function deleteUnusedAttachments(context: CommandContext): void {
  if (context.store.get(loadStatusAtom) !== 'ready') return;
  const { fileStore } = context.services;
  deleteAttachments(context, () => {
    const uris = filterUnnamedUris(context, fileStore.listFileNames('attachments'));
    const snapshotUris = new Set(filterUrisNamedBySnapshots(fileStore, uris));
    return uris.filter((uri) => !snapshotUris.has(uri));
  });
}

function filterUnnamedUris({ store }: CommandContext, uris: string[]): string[] {
  const recordUris = listAttachmentUris(store.get(collectionsAtom));
  return uris.filter((uri) => !recordUris.has(uri));
}

function deleteAttachments({ services }: CommandContext, listUris: () => string[]): void {
  const { fileStore, logger } = services;
  try {
    for (const uri of listUris()) fileStore.deleteFile(fileStore.getFileUri('attachments', uri));
  } catch (error) {
    // The records are already consistent, and the next launch deletes the remaining files.
    logger.logError('attachments.deletionFailed', error);
  }
}
