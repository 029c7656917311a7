import { appMetaSchema } from '../domain/records/appMeta';
import { COLLECTION_NAMES, type Collections } from '../domain/records/collections';
import { petSchema } from '../domain/records/pet';
import { z } from '../domain/zod';
import type { KeyValueStore } from '../services/keyValueStore';
import { readRollbackValues } from './journal';
import { migrateData } from './migrations/migrateData';
import { CURRENT_SCHEMA_VERSION } from './migrations/schemaVersion';
import { JOURNAL_KEY, META_KEY, STORAGE_KEYS } from './storageKeys';
import { createEmptyData, type StoredData } from './storedData';
import { isJsonObject } from './validation/isJsonObject';

export type ReadResult =
  | { status: 'current'; data: StoredData }
  /** `data` is in the current schema, and the store still holds the older one. */
  | { status: 'migrated'; data: StoredData }
  | { status: 'newerSchema' };

const versionSchema = appMetaSchema.pick({ schemaVersion: true });
const petMapSchema = z.record(z.string(), petSchema);

/**
 * Reads the last committed data, with any journal applied in memory. It never writes.
 * Throws when a key is lost or unreadable.
 */
export function readStoredData(store: KeyValueStore): ReadResult {
  const rollbackValues = readRollbackValues(store);
  const getText = (key: string): string | undefined =>
    rollbackValues.has(key) ? (rollbackValues.get(key) ?? undefined) : store.getString(key);

  const metaText = getText(META_KEY);
  if (metaText === undefined && STORAGE_KEYS.every((key) => getText(key) === undefined)) {
    return { status: 'current', data: createEmptyData() };
  }
  if (getText(JOURNAL_KEY) !== undefined) throw new Error('the journal replaced another journal');

  const meta = parseJsonObject(META_KEY, metaText);
  const { schemaVersion } = versionSchema.parse(meta);
  if (schemaVersion > CURRENT_SCHEMA_VERSION) return { status: 'newerSchema' };

  const collections: Record<string, unknown> = {};
  for (const name of COLLECTION_NAMES) collections[name] = parseJsonObject(name, getText(name));

  if (schemaVersion < CURRENT_SCHEMA_VERSION) {
    const result = migrateData({ meta, collections }, schemaVersion);
    if (!result.ok) throw new Error(`migration from schema ${schemaVersion} failed`);
    return { status: 'migrated', data: result.value };
  }
  // Every record was validated when it was written, and validating all again would dominate launch.
  // Indexing checks the reference of each record to its parent. Pets have none, and they are few.
  petMapSchema.parse(collections.pets);
  const data = { meta: appMetaSchema.parse(meta), collections: collections as Collections };
  return { status: 'current', data };
}

function parseJsonObject(key: string, text: string | undefined): object {
  if (text === undefined) throw new Error(`key ${key} is missing`);
  const value: unknown = JSON.parse(text);
  if (!isJsonObject(value)) throw new Error(`key ${key} does not hold a JSON object`);
  return value;
}
