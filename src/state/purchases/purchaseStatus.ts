/** The result of a purchase command. Only `owned` and `notOwned` can change the entitlement. */
export type PurchaseStatus =
  'owned' | 'notOwned' | 'pending' | 'cancelled' | 'failed' | 'storeUnavailable' | 'writeFailed';
