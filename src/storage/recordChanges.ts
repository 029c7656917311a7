import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordTypes,
} from '../domain/records/collections';

/** The new version of each touched record, by collection and then by id. `undefined` removes it. */
export type RecordChanges = {
  [Name in CollectionName]: Map<string, RecordTypes[Name] | undefined>;
};

export function createRecordChanges(): RecordChanges {
  return {
    pets: new Map(),
    policies: new Map(),
    claims: new Map(),
    invoiceLines: new Map(),
    timelineEvents: new Map(),
    evidenceItems: new Map(),
    discrepancies: new Map(),
  };
}

export function hasRecordChanges(changes: RecordChanges): boolean {
  return COLLECTION_NAMES.some((name) => changes[name].size > 0);
}
