import { atom } from 'jotai/vanilla';

import type { AppMeta } from '../../domain/records/appMeta';
import { createEmptyData } from '../../storage/storedData';
import { createDataset, type Dataset } from './dataset';

export type LoadStatus = 'loading' | 'ready' | 'unreadable' | 'newerSchema' | 'olderThanSnapshot';

export type CommittedState = { loadStatus: LoadStatus; meta: AppMeta; dataset: Dataset };

export function createEmptyState(loadStatus: LoadStatus): CommittedState {
  const { meta, collections } = createEmptyData();
  return { loadStatus, meta, dataset: createDataset(collections) };
}

/**
 * The source of every record atom: one value, so that subscribers never see part of a transaction.
 * Only `loadStoredData` and `runTransaction` set it.
 */
export const committedStateAtom = atom(createEmptyState('loading'));

export const datasetAtom = atom((get) => get(committedStateAtom).dataset);
