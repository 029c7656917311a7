export type StoreProduct = { productId: string; localizedPrice: string };

export type Ownership =
  { status: 'owned'; transactionId: string } | { status: 'pending' } | { status: 'notOwned' };

export type PurchaseOutcome =
  | { status: 'purchased'; transactionId: string }
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'failed' };

/** The platform's store, for the one Pro product. A method rejects when the store is unreachable. */
export type PurchaseService = {
  fetchProduct: () => Promise<StoreProduct>;
  /** Never prompts the user. */
  fetchOwnership: () => Promise<Ownership>;
  /** Can prompt for the store account, so it is called only on a tap. */
  restoreOwnership: () => Promise<Ownership>;
  requestPurchase: () => Promise<PurchaseOutcome>;
  /** Acknowledges a purchase. Called after the entitlement is stored. */
  finishPurchase: (transactionId: string) => Promise<void>;
  /** Reports purchases that complete outside `requestPurchase`. Returns the function that removes `listener`. */
  addPurchaseListener: (listener: (transactionId: string) => void) => () => void;
};
