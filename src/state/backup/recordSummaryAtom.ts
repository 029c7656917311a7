import { atom } from 'jotai/vanilla';

import { summarizeRecords } from '../../domain/backup/recordSummary';
import { collectionsAtom } from '../records/recordAtoms';

export const recordSummaryAtom = atom((get) => summarizeRecords(get(collectionsAtom)));
