import {
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';

import { PRO_PRODUCT_ID } from '../../domain/pro/proFeature';

export type PaymentSheetResult = { ok: true; purchase: Purchase } | { ok: false; error: unknown };

/**
 * Resolves with the first result that the store reports. A failure can be both thrown and emitted,
 * and iOS returns a transaction that it has already delivered without emitting it again.
 */
export function presentPaymentSheet(): Promise<PaymentSheetResult> {
  return new Promise((resolve) => {
    const updateSubscription = purchaseUpdatedListener(settleWithPurchase);
    const errorSubscription = purchaseErrorListener(settleWithError);

    function settleWithResult(result: PaymentSheetResult): void {
      updateSubscription.remove();
      errorSubscription.remove();
      resolve(result);
    }

    function settleWithPurchase(purchase: Purchase): void {
      if (purchase.productId === PRO_PRODUCT_ID) settleWithResult({ ok: true, purchase });
    }

    function settleWithError(error: unknown): void {
      settleWithResult({ ok: false, error });
    }

    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
    }).then((result) => {
      // iOS returns a purchase or null, Android an array. An empty result is followed by an event.
      [result ?? []].flat().forEach(settleWithPurchase);
    }, settleWithError);
  });
}
