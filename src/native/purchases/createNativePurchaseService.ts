import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';

import { PRO_PRODUCT_ID } from '../../domain/pro/proFeature';
import type {
  Ownership,
  PurchaseOutcome,
  PurchaseService,
  StoreProduct,
} from '../../services/purchaseService';
import { getProOwnership } from './getProOwnership';
import { presentPaymentSheet } from './presentPaymentSheet';

// Called before every request, because Google Play can drop an idle connection.
async function connectToStore(): Promise<void> {
  const isConnected = await initConnection();
  if (!isConnected) throw new Error('initConnection returned false');
}

async function fetchProduct(): Promise<StoreProduct> {
  await connectToStore();
  const products = await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' });
  const product = products?.[0];
  // Google Play can return a product that it cannot sell, with an empty price.
  if (!product?.displayPrice) throw new Error(`the store has no price for ${PRO_PRODUCT_ID}`);
  return { productId: product.id, localizedPrice: product.displayPrice };
}

function toPurchaseOutcome(ownership: Ownership): PurchaseOutcome {
  if (ownership.status === 'owned') {
    return { status: 'purchased', transactionId: ownership.transactionId };
  }
  return { status: ownership.status === 'pending' ? 'pending' : 'failed' };
}

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

export function createNativePurchaseService(): PurchaseService {
  // finishTransaction takes the store's whole purchase object, and callers hold only its id.
  const purchasesById = new Map<string, Purchase>();
  let isPaymentSheetOpen = false;

  function recordPurchases(purchases: Purchase[]): Ownership {
    for (const purchase of purchases) purchasesById.set(purchase.id, purchase);
    return getProOwnership(purchases);
  }

  async function fetchOwnership(): Promise<Ownership> {
    await connectToStore();
    return recordPurchases(await getAvailablePurchases({ onlyIncludeActiveItemsIOS: true }));
  }

  async function restoreOwnership(): Promise<Ownership> {
    await connectToStore();
    try {
      await restorePurchases();
    } catch (error) {
      // iOS gives a dismissed sign-in and a network failure the same code, ERR_UNEXPECTED. After
      // either, a purchase on the device still counts, but its absence proves nothing.
      const ownership = await fetchOwnership();
      if (ownership.status === 'notOwned') throw error;
      return ownership;
    }
    return fetchOwnership();
  }

  async function requestPurchase(): Promise<PurchaseOutcome> {
    await connectToStore();
    isPaymentSheetOpen = true;
    const result = await presentPaymentSheet();
    isPaymentSheetOpen = false;
    if (result.ok) return toPurchaseOutcome(recordPurchases([result.purchase]));

    switch (getErrorCode(result.error)) {
      case ErrorCode.UserCancelled:
        return { status: 'cancelled' };
      // Android reports a pending purchase as a state, iOS as an error code.
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return { status: 'pending' };
      case ErrorCode.AlreadyOwned:
        return toPurchaseOutcome(await fetchOwnership());
      case ErrorCode.BillingUnavailable:
      case ErrorCode.ConnectionClosed:
      case ErrorCode.InitConnection:
      case ErrorCode.NetworkError:
      case ErrorCode.NotPrepared:
      case ErrorCode.ServiceDisconnected:
      case ErrorCode.ServiceError:
      case ErrorCode.ServiceTimeout:
        throw new Error('the store is unreachable', { cause: result.error });
      default:
        return { status: 'failed' };
    }
  }

  async function finishPurchase(transactionId: string): Promise<void> {
    const purchase = purchasesById.get(transactionId);
    if (!purchase) throw new Error(`the store has not reported transaction ${transactionId}`);
    if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
    await finishTransaction({ purchase, isConsumable: false });
  }

  function addPurchaseListener(listener: (transactionId: string) => void): () => void {
    const subscription = purchaseUpdatedListener((purchase) => {
      if (isPaymentSheetOpen) return;
      const ownership = recordPurchases([purchase]);
      if (ownership.status === 'owned') listener(ownership.transactionId);
    });
    return () => subscription.remove();
  }

  return {
    fetchProduct,
    fetchOwnership,
    restoreOwnership,
    requestPurchase,
    finishPurchase,
    addPurchaseListener,
  };
}
