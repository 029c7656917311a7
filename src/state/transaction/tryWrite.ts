import { rollBackJournal } from '../../storage/journal';
import type { CommandContext } from '../commandContext';
import { isReadOnlyAtom } from '../load/loadStatusAtom';

/** Runs the journaled `write`. When it throws, rolls it back and returns false. */
export function tryWrite(context: CommandContext, write: () => void): boolean {
  try {
    write();
  } catch (error) {
    context.services.logger.logError('storage.commitFailed', error);
    tryRollBack(context);
    return false;
  }
  context.store.set(isReadOnlyAtom, false);
  return true;
}

/** Undoes an unfinished commit, if there is one. Returns false when its journal remains. */
export function tryRollBack({ store, services }: CommandContext): boolean {
  try {
    rollBackJournal(services.recordStore);
  } catch (error) {
    services.logger.logError('storage.rollbackFailed', error);
    store.set(isReadOnlyAtom, true);
    return false;
  }
  store.set(isReadOnlyAtom, false);
  return true;
}
