import { listAttachmentUris } from '../../storage/attachmentUris';
import { filterUrisNamedBySnapshots } from '../../storage/snapshots/snapshotFiles';
import type { CommandContext } from '../commandContext';
import { loadStatusAtom } from '../load/loadStatusAtom';
import { collectionsAtom } from '../records/recordAtoms';
import { discardUnnamedAttachments } from './discardUnnamedAttachments';

/**
 * Deletes every file that neither a record nor a snapshot names, such as one that an interrupted
 * command left. Call it once after the first render: later, an open form can hold a file whose
 * record is not saved yet.
 */
export function deleteUnusedAttachments(context: CommandContext): void {
  const { store, services } = context;
  if (store.get(loadStatusAtom) !== 'ready') return;
  try {
    const recordUris = listAttachmentUris(store.get(collectionsAtom));
    const uris = services.fileStore
      .listFileNames('attachments')
      .filter((uri) => !recordUris.has(uri));
    const snapshotUris = new Set(filterUrisNamedBySnapshots(services.fileStore, uris));
    discardUnnamedAttachments(
      context,
      uris.filter((uri) => !snapshotUris.has(uri)),
    );
  } catch (error) {
    services.logger.logError('attachments.cleanupFailed', error);
  }
}
