import type { Collections } from '../../domain/records/collections';
import { listAttachmentUris } from '../../storage/attachmentUris';
import type { CommandContext } from '../commandContext';
import { collectionsAtom } from '../records/recordAtoms';
import { discardUnnamedAttachments } from './discardUnnamedAttachments';

/** Returns the records of `previous` that `next` replaced or removed. */
function findChangedRecords<StoredRecord>(
  previous: Record<string, StoredRecord>,
  next: Record<string, StoredRecord>,
): Record<string, StoredRecord> {
  const changedRecords: Record<string, StoredRecord> = {};
  if (previous === next) return changedRecords;
  for (const id in previous) {
    const record = previous[id];
    if (record !== undefined && record !== next[id]) changedRecords[id] = record;
  }
  return changedRecords;
}

/** Deletes the files that `previous` named and that no record names now. It never throws. */
export function deleteDroppedAttachments(context: CommandContext, previous: Collections): void {
  const next = context.store.get(collectionsAtom);
  try {
    const previousUris = listAttachmentUris({
      pets: findChangedRecords(previous.pets, next.pets),
      evidenceItems: findChangedRecords(previous.evidenceItems, next.evidenceItems),
    });
    discardUnnamedAttachments(context, Array.from(previousUris));
  } catch (error) {
    // A damaged record can throw here, after the commit. The next launch deletes the files.
    context.services.logger.logError('attachments.cleanupFailed', error);
  }
}
