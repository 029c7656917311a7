import type { StoredData } from '../storedData';
import { InvalidDataError } from '../validation/invalidDataError';
import { type UnvalidatedData, validateData } from '../validation/validateData';
import { type Migration, MIGRATIONS } from './migrations';

export type MigrationResult = { ok: true; value: StoredData } | { ok: false; message: string };

/**
 * Converts `data` from `schemaVersion` to the current schema and validates all of it.
 * It writes nothing. A failure's `message` is for the user.
 */
export function migrateData(
  data: UnvalidatedData,
  schemaVersion: number,
  migrations: readonly Migration[] = MIGRATIONS,
): MigrationResult {
  const targetVersion = migrations.length + 1;
  if (schemaVersion > targetVersion) {
    return {
      ok: false,
      message: 'It was made by a newer version of the app. Update the app and try again.',
    };
  }

  try {
    let migratedData = data;
    for (const migrate of migrations.slice(schemaVersion - 1)) migratedData = migrate(migratedData);
    const { meta, collections } = validateData(migratedData);
    return { ok: true, value: { meta: { ...meta, schemaVersion: targetVersion }, collections } };
  } catch (error) {
    if (error instanceof InvalidDataError) return { ok: false, message: error.message };
    throw error;
  }
}
