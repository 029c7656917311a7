import { readNewestSnapshot } from '../../storage/snapshots/readNewestSnapshot';
import { describeStagedBackup, type InspectedBackup } from '../backup/inspectBackup';
import type { CommandContext } from '../commandContext';

/** Returns the newest valid snapshot, or undefined when none can be read. */
export function inspectSnapshot({ services }: CommandContext): InspectedBackup | undefined {
  const { fileStore, logger } = services;
  try {
    const backup = readNewestSnapshot(fileStore, logger);
    return backup && describeStagedBackup(fileStore, { backup, temporaryUris: new Map() });
  } catch (error) {
    logger.logError('snapshot.listFailed', error);
    return undefined;
  }
}
