import { COLLECTION_NAMES } from '../domain/records/collections';
import type { KeyValueStore } from '../services/keyValueStore';
import { type Journal, writeWithJournal } from './journal';
import type { RecordChanges } from './recordChanges';
import { META_KEY, STORAGE_KEYS } from './storageKeys';
import type { StoredData } from './storedData';

/** Writes the meta of `nextData` and each collection that `changes` touches. Throws on failure. */
export function writeChangedData(
  store: KeyValueStore,
  previousData: StoredData,
  nextData: StoredData,
  changes: RecordChanges,
): void {
  const journal: Journal = {
    previousValues: { [META_KEY]: JSON.stringify(previousData.meta) },
    previousRecords: {},
  };
  const values = new Map<string, string>();
  for (const name of COLLECTION_NAMES) {
    if (changes[name].size === 0) continue;
    const previousCollection = previousData.collections[name];
    const previousRecords: Record<string, unknown> = {};
    changes[name].forEach((_record, id) => {
      previousRecords[id] = previousCollection[id] ?? null;
    });
    journal.previousRecords[name] = previousRecords;
    values.set(name, JSON.stringify(nextData.collections[name]));
  }
  values.set(META_KEY, JSON.stringify(nextData.meta));
  writeWithJournal(store, journal, values);
}

/**
 * Replaces every key with `data`. The old values are journaled as text, so this also works on a
 * store that cannot be parsed. Throws on failure.
 */
export function writeAllData(store: KeyValueStore, data: StoredData): void {
  const journal: Journal = { previousValues: {}, previousRecords: {} };
  for (const key of STORAGE_KEYS) journal.previousValues[key] = store.getString(key) ?? null;

  const values = new Map<string, string>();
  for (const name of COLLECTION_NAMES) values.set(name, JSON.stringify(data.collections[name]));
  values.set(META_KEY, JSON.stringify(data.meta));
  writeWithJournal(store, journal, values);
}
