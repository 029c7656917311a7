import type { AppMeta } from '../domain/records/appMeta';
import type { Collections } from '../domain/records/collections';
import { CURRENT_SCHEMA_VERSION } from './migrations/schemaVersion';

/** The contents of the record store. */
export type StoredData = { meta: AppMeta; collections: Collections };

/** Returns the data of a first launch. Revision 0 means that nothing has been written. */
export function createEmptyData(): StoredData {
  return {
    meta: { schemaVersion: CURRENT_SCHEMA_VERSION, revision: 0, areRemindersEnabled: false },
    collections: {
      pets: {},
      policies: {},
      claims: {},
      invoiceLines: {},
      timelineEvents: {},
      evidenceItems: {},
      discrepancies: {},
    },
  };
}
