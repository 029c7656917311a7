import { type AppMeta, appMetaSchema } from '../../domain/records/appMeta';
import type { Collections } from '../../domain/records/collections';
import { checkIntegrity } from './checkIntegrity';
import { describeSchemaError } from './describeSchemaError';
import { InvalidDataError } from './invalidDataError';
import { parseCollections } from './parseCollections';

/** Parsed JSON of any schema version. */
export type UnvalidatedData = { meta: unknown; collections: unknown };

export type ValidatedData = { meta: AppMeta; collections: Collections };

/** Validates `data` against the current schema. Throws `InvalidDataError` for the first problem. */
export function validateData(data: UnvalidatedData): ValidatedData {
  const metaResult = appMetaSchema.safeParse(data.meta);
  if (!metaResult.success) {
    throw new InvalidDataError(`The section “meta” ${describeSchemaError(metaResult.error)}.`);
  }
  const collections = parseCollections(data.collections);
  checkIntegrity(collections);
  return { meta: metaResult.data, collections };
}
