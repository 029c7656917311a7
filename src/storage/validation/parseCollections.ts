import { claimSchema } from '../../domain/records/claim';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
} from '../../domain/records/collections';
import { discrepancySchema } from '../../domain/records/discrepancy';
import { evidenceItemSchema } from '../../domain/records/evidenceItem';
import { invoiceLineSchema } from '../../domain/records/invoiceLine';
import { petSchema } from '../../domain/records/pet';
import { policySchema } from '../../domain/records/policy';
import { timelineEventSchema } from '../../domain/records/timelineEvent';
import { z } from '../../domain/zod';
import { describeRecord } from './describeRecord';
import { describeSchemaError } from './describeSchemaError';
import { importedInstantSchema } from './importedInstantSchema';
import { InvalidDataError } from './invalidDataError';
import { isJsonObject } from './isJsonObject';
import { quoteText } from './quoteText';

function parseCollection<StoredRecord extends { id: string }>(
  collections: Record<string, unknown>,
  collectionName: CollectionName,
  schema: z.ZodType<StoredRecord>,
): Record<string, StoredRecord> {
  const collection = collections[collectionName];
  if (!isJsonObject(collection)) {
    throw new InvalidDataError(`The section ${quoteText(collectionName)} is missing or damaged.`);
  }

  const recordsById: Record<string, StoredRecord> = {};
  for (const id in collection) {
    const result = schema.safeParse(collection[id]);
    if (!result.success || result.data.id !== id) {
      const problem = result.success
        ? `has an id that differs from its key ${quoteText(id)}`
        : describeSchemaError(result.error);
      throw new InvalidDataError(
        `${describeRecord(collectionName, id, collection[id])} ${problem}.`,
      );
    }
    recordsById[id] = result.data;
  }
  return recordsById;
}

/**
 * Checks each record against its schema, and throws `InvalidDataError` for the first that fails.
 * Unknown fields are refused: dropping a misspelled optional field would change a figure.
 */
export function parseCollections(collections: unknown): Collections {
  if (!isJsonObject(collections)) throw new InvalidDataError('The records are missing.');
  for (const key in collections) {
    if (!COLLECTION_NAMES.some((name) => name === key)) {
      throw new InvalidDataError(`The section ${quoteText(key)} is unknown.`);
    }
  }

  const instant = importedInstantSchema;
  const termChanges = z.array(policySchema.shape.termChanges.element.strict());
  const pet = petSchema.extend({ createdAt: instant });
  const policy = policySchema.extend({ termChanges });
  const claim = claimSchema.extend({ createdAt: instant, updatedAt: instant });
  const event = timelineEventSchema.extend({ at: instant });
  const discrepancy = discrepancySchema.extend({ recordedAt: instant });
  return {
    pets: parseCollection(collections, 'pets', pet.strict()),
    policies: parseCollection(collections, 'policies', policy.strict()),
    claims: parseCollection(collections, 'claims', claim.strict()),
    invoiceLines: parseCollection(collections, 'invoiceLines', invoiceLineSchema.strict()),
    timelineEvents: parseCollection(collections, 'timelineEvents', event.strict()),
    evidenceItems: parseCollection(collections, 'evidenceItems', evidenceItemSchema.strict()),
    discrepancies: parseCollection(collections, 'discrepancies', discrepancy.strict()),
  };
}
