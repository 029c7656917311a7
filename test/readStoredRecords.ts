import type { CollectionName, RecordTypes } from '../src/domain/records/collections';
import type { FakeServices } from './fakes/createFakeServices';

/** Returns the records of one collection as they are in the store. */
export function readStoredRecords<Name extends CollectionName>(
  services: FakeServices,
  name: Name,
): RecordTypes[Name][] {
  return Object.values(JSON.parse(services.recordStore.getString(name) ?? '{}'));
}
