import { atom } from 'jotai/vanilla';

import { PRO_PRODUCT_ID } from '../../domain/pro/proFeature';
import type { Entitlement } from '../../domain/records/entitlement';

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, productId: PRO_PRODUCT_ID };

/** Only `loadStoredData` and `storeEntitlement` set it. */
export const entitlementAtom = atom(FREE_ENTITLEMENT);

export const isProAtom = atom((get) => get(entitlementAtom).isPro);
