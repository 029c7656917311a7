import { PRO_PRODUCT_ID } from '../../src/domain/pro/proFeature';
import type {
  Ownership,
  PurchaseOutcome,
  PurchaseService,
} from '../../src/services/purchaseService';
import { createListenerSet } from './createListenerSet';

export type FakePurchaseService = PurchaseService & {
  /** `unreachable` rejects every call, and `unresponsive` never settles one. */
  availability: 'available' | 'unreachable' | 'unresponsive';
  /** What the store account owns. */
  ownership: Ownership['status'];
  /** While true, only `restoreOwnership` sees the purchase, as before a store sign-in. */
  isSignInRequired: boolean;
  nextPurchaseStatus: PurchaseOutcome['status'];
  finishedTransactionIds: string[];
  completePendingPurchase: () => void;
};

const TRANSACTION_ID = 'transaction-1';

export function createFakePurchaseService(): FakePurchaseService {
  const purchaseListeners = createListenerSet<string>();

  async function connect(): Promise<void> {
    if (service.availability === 'unreachable') throw new Error('the store is unreachable');
    if (service.availability === 'unresponsive') await new Promise(() => undefined);
  }

  function getOwnership(): Ownership {
    if (service.isSignInRequired) return { status: 'notOwned' };
    if (service.ownership === 'owned') return { status: 'owned', transactionId: TRANSACTION_ID };
    return { status: service.ownership };
  }

  const service: FakePurchaseService = {
    availability: 'available',
    ownership: 'notOwned',
    isSignInRequired: false,
    nextPurchaseStatus: 'purchased',
    finishedTransactionIds: [],
    fetchProduct: async () => {
      await connect();
      return { productId: PRO_PRODUCT_ID, localizedPrice: '$9.99' };
    },
    fetchOwnership: async () => {
      await connect();
      return getOwnership();
    },
    restoreOwnership: async () => {
      await connect();
      service.isSignInRequired = false;
      return getOwnership();
    },
    requestPurchase: async () => {
      await connect();
      const status = service.nextPurchaseStatus;
      if (status === 'pending') service.ownership = 'pending';
      if (status !== 'purchased') return { status };
      service.ownership = 'owned';
      return { status, transactionId: TRANSACTION_ID };
    },
    finishPurchase: async (transactionId) => {
      await connect();
      service.finishedTransactionIds.push(transactionId);
    },
    addPurchaseListener: purchaseListeners.addListener,
    completePendingPurchase: () => {
      service.ownership = 'owned';
      purchaseListeners.emit(TRANSACTION_ID);
    },
  };
  return service;
}
