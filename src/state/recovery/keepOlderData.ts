import type { CommandContext } from '../commandContext';
import { type CommandResult, SUCCESS, WRITE_FAILED } from '../commandResult';
import { loadStatusAtom } from '../load/loadStatusAtom';
import { loadStoredData } from '../load/loadStoredData';

/** Continues with a readable store that is older than a snapshot, by deleting the snapshots. */
export function keepOlderData(context: CommandContext): CommandResult {
  const { store, services } = context;
  const loadStatus = store.get(loadStatusAtom);
  if (loadStatus !== 'olderThanSnapshot') {
    throw new Error(`keepOlderData was called in load status ${loadStatus}`);
  }
  try {
    services.fileStore.clearDirectory('snapshots');
  } catch (error) {
    services.logger.logError('snapshot.clearFailed', error);
    return WRITE_FAILED;
  }
  loadStoredData(context);
  return SUCCESS;
}
