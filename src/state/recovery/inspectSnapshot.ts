import { readStoredData } from '../../storage/readStoredData';
import { readNewestSnapshot } from '../../storage/snapshots/readNewestSnapshot';
import { describeStagedBackup, type InspectedBackup } from '../backup/inspectBackup';
import type { CommandContext } from '../commandContext';
import { loadStatusAtom } from '../load/loadStatusAtom';

/** Returns 0 for a store that cannot be read. */
function getStoreRevision({ store, services }: CommandContext): number {
  if (store.get(loadStatusAtom) !== 'olderThanSnapshot') return 0;
  const result = readStoredData(services.recordStore);
  return result.status === 'newerSchema' ? 0 : result.data.meta.revision;
}

/** Returns the newest valid snapshot, unless the store is readable and at least as recent. */
export function inspectSnapshot(context: CommandContext): InspectedBackup | undefined {
  const { fileStore, logger } = context.services;
  try {
    const backup = readNewestSnapshot(fileStore, logger);
    if (backup === undefined || backup.meta.revision <= getStoreRevision(context)) return undefined;
    return describeStagedBackup(fileStore, { backup, temporaryUris: new Map() });
  } catch (error) {
    logger.logError('snapshot.inspectionFailed', error);
    return undefined;
  }
}
