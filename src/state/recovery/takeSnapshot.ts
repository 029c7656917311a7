import { getNewestSnapshotRevision } from '../../storage/snapshots/snapshotFiles';
import { writeSnapshot } from '../../storage/snapshots/writeSnapshot';
import { createCurrentBackup } from '../backup/createCurrentBackup';
import type { CommandContext } from '../commandContext';
import { loadStatusAtom } from '../load/loadStatusAtom';
import { metaAtom } from '../records/recordAtoms';
import { verifyRecords } from './verifyRecords';

/** Writes a snapshot if the data changed since the newest one. A failure is logged. */
export async function takeSnapshot(context: CommandContext): Promise<void> {
  const { store, services } = context;
  if (store.get(loadStatusAtom) !== 'ready') return;
  try {
    const snapshotRevision = getNewestSnapshotRevision(services.fileStore) ?? 0;
    if (store.get(metaAtom).revision <= snapshotRevision) return;
    // A snapshot of damaged records would replace one that can be restored.
    if (!verifyRecords(context)) return;
    await writeSnapshot(services.fileStore, createCurrentBackup(context));
  } catch (error) {
    services.logger.logError('snapshot.writeFailed', error);
  }
}
