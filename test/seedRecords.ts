import { PRO_PRODUCT_ID } from '../src/domain/pro/proFeature';
import type { AppMeta } from '../src/domain/records/appMeta';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordTypes,
} from '../src/domain/records/collections';
import type { DeviceServices } from '../src/services/services';
import { writeEntitlement } from '../src/storage/entitlementStorage';
import { createEmptyData } from '../src/storage/storedData';
import { writeAllData } from '../src/storage/writeStoredData';

export type SeedRecords = { [Name in CollectionName]?: RecordTypes[Name][] };

export type SeedOptions = { isPro?: boolean; records?: SeedRecords; meta?: Partial<AppMeta> };

/**
 * Writes a state to the stores before the app loads them. Without `records` and `meta`, the record
 * store stays as on a fresh install. With either, the disclaimer is accepted.
 */
export function seedRecords(services: DeviceServices, { isPro, records, meta }: SeedOptions): void {
  if (isPro) writeEntitlement(services.entitlementStore, { isPro, productId: PRO_PRODUCT_ID });
  if (records === undefined && meta === undefined) return;

  const data = createEmptyData();
  const disclaimerAcceptedAt = services.clock.getNow().toISOString();
  data.meta = { ...data.meta, revision: 1, disclaimerAcceptedAt, ...meta };
  for (const name of COLLECTION_NAMES) {
    for (const record of records?.[name] ?? []) data.collections[name][record.id] = record;
  }
  writeAllData(services.recordStore, data);
}
