import { atom } from 'jotai/vanilla';

import { validateData } from '../../storage/validation/validateData';
import type { CommandContext } from '../commandContext';
import { collectionsAtom, metaAtom } from '../records/recordAtoms';

const areRecordsVerifiedAtom = atom(false);

/**
 * Runs the validation that launch skips, and returns false when a loaded record is damaged.
 * Commands validate what they write, so one success holds for the rest of the run.
 */
export function verifyRecords({ store, services }: CommandContext): boolean {
  if (store.get(areRecordsVerifiedAtom)) return true;
  try {
    validateData({ meta: store.get(metaAtom), collections: store.get(collectionsAtom) });
  } catch (error) {
    services.logger.logError('storage.recordsDamaged', error);
    return false;
  }
  store.set(areRecordsVerifiedAtom, true);
  return true;
}
