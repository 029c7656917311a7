import { atom } from 'jotai/vanilla';

import { committedStateAtom } from '../records/datasetAtom';

export type { LoadStatus } from '../records/datasetAtom';

/** In every status but `ready`, the record atoms are empty and only a restore can write. */
export const loadStatusAtom = atom((get) => get(committedStateAtom).loadStatus);

/** True while a failed rollback remains. Reading and export work, and each command retries it. */
export const isReadOnlyAtom = atom(false);
