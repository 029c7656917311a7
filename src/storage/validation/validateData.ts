import { appMetaSchema } from '../../domain/records/appMeta';
import type { StoredData } from '../storedData';
import { checkIntegrity } from './checkIntegrity';
import { describeSchemaError } from './describeSchemaError';
import { importedInstantSchema } from './importedInstantSchema';
import { InvalidDataError } from './invalidDataError';
import { parseCollections } from './parseCollections';

/** Parsed JSON of any schema version. */
export type UnvalidatedData = { meta: unknown; collections: unknown };

/** Validates `data` against the current schema. Throws `InvalidDataError` for the first problem. */
export function validateData(data: UnvalidatedData): StoredData {
  const instant = importedInstantSchema.optional();
  const metaSchema = appMetaSchema.extend({
    disclaimerAcceptedAt: instant,
    lastExportedAt: instant,
    firstUnexportedChangeAt: instant,
    exportPromptDismissedAt: instant,
  });
  const metaResult = metaSchema.safeParse(data.meta);
  if (!metaResult.success) {
    throw new InvalidDataError(`The section “meta” ${describeSchemaError(metaResult.error)}.`);
  }
  const collections = parseCollections(data.collections);
  checkIntegrity(collections);
  return { meta: metaResult.data, collections };
}
