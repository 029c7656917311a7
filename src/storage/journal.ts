import { z } from '../domain/zod';
import type { KeyValueStore } from '../services/keyValueStore';
import { JOURNAL_KEY } from './storageKeys';

const recordMapSchema = z.record(z.string(), z.unknown());

/** What a commit is about to overwrite. `null` marks a key or a record that did not exist. */
const journalSchema = z.strictObject({
  /** The text of each key that is replaced as a whole. */
  previousValues: z.record(z.string(), z.string().nullable()),
  /** The touched records, by storage key and then by id. */
  previousRecords: z.record(z.string(), recordMapSchema),
});

export type Journal = z.infer<typeof journalSchema>;

/** The text to store under each key, in write order. `null` removes the key. */
export type KeyValues = Map<string, string | null>;

/**
 * Returns the writes that undo an unfinished commit, or none when `store` has no journal.
 * Throws when the journal or a map that it names cannot be parsed.
 */
export function readRollbackValues(store: KeyValueStore): KeyValues {
  const journalText = store.getString(JOURNAL_KEY);
  if (journalText === undefined) return new Map();
  const journal = journalSchema.parse(JSON.parse(journalText));
  const { [JOURNAL_KEY]: previousJournalText = null, ...previousValues } = journal.previousValues;

  const values: KeyValues = new Map(Object.entries(previousValues));
  for (const [key, previousRecords] of Object.entries(journal.previousRecords)) {
    const records = recordMapSchema.parse(JSON.parse(store.getString(key) ?? 'null'));
    for (const [id, record] of Object.entries(previousRecords)) {
      if (record === null) delete records[id];
      else records[id] = record;
    }
    values.set(key, JSON.stringify(records));
  }
  // The journal is written last, so an interrupted rollback can be repeated.
  return values.set(JOURNAL_KEY, previousJournalText);
}

/** Undoes an unfinished commit, if there is one. On failure it throws and the journal remains. */
export function rollBackJournal(store: KeyValueStore): void {
  for (const [key, value] of readRollbackValues(store)) {
    if (value === null) removeKeyVerified(store, key);
    else if (store.getString(key) !== value) store.setString(key, value);
  }
}

/**
 * Writes `values` under the protection of `journal`, whose verified removal is the commit point.
 * After a throw the caller runs `rollBackJournal`.
 */
export function writeWithJournal(
  store: KeyValueStore,
  journal: Journal,
  values: Map<string, string>,
): void {
  store.setString(JOURNAL_KEY, JSON.stringify(journal));
  for (const [key, value] of values) store.setString(key, value);
  removeKeyVerified(store, JOURNAL_KEY);
}

function removeKeyVerified(store: KeyValueStore, key: string): void {
  store.removeKey(key);
  if (store.getString(key) !== undefined) throw new Error(`key ${key} exists after its removal`);
}
