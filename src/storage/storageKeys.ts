import { COLLECTION_NAMES } from '../domain/records/collections';

export const META_KEY = 'meta';
export const JOURNAL_KEY = 'journal';

/** Every key of the record store. */
export const STORAGE_KEYS: readonly string[] = [...COLLECTION_NAMES, META_KEY, JOURNAL_KEY];
