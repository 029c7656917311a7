import { atom } from 'jotai/vanilla';

import { summarizeRecords } from '../../domain/backup/recordSummary';
import { loadStatusAtom } from '../load/loadStatusAtom';
import { collectionsAtom, petsAtom } from '../records/recordAtoms';

export const recordSummaryAtom = atom((get) => summarizeRecords(get(collectionsAtom)));

/** True also during recovery, when the store has data that the atoms lack. */
export const hasStoredDataAtom = atom(
  (get) => get(loadStatusAtom) !== 'ready' || get(petsAtom).length > 0,
);
