import { type Entitlement, entitlementSchema } from '../domain/records/entitlement';
import type { KeyValueStore } from '../services/keyValueStore';

const ENTITLEMENT_KEY = 'entitlement';

/** Returns undefined when none is stored. Throws when the stored value is unreadable. */
export function readEntitlement(store: KeyValueStore): Entitlement | undefined {
  const text = store.getString(ENTITLEMENT_KEY);
  return text === undefined ? undefined : entitlementSchema.parse(JSON.parse(text));
}

/** Throws when the write fails. */
export function writeEntitlement(store: KeyValueStore, entitlement: Entitlement): void {
  store.setString(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}
