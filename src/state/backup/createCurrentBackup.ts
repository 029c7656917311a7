import type { Backup } from '../../storage/backup/backupFormat';
import type { CommandContext } from '../commandContext';
import { loadStatusAtom } from '../load/loadStatusAtom';
import { collectionsAtom, metaAtom } from '../records/recordAtoms';

/** Returns the committed data. Throws during recovery, when the atoms are empty but the store is not. */
export function createCurrentBackup({ store, services }: CommandContext): Backup {
  const loadStatus = store.get(loadStatusAtom);
  if (loadStatus !== 'ready') throw new Error(`cannot back up in load status ${loadStatus}`);
  return {
    createdAt: services.clock.getNow().toISOString(),
    meta: store.get(metaAtom),
    collections: store.get(collectionsAtom),
  };
}
