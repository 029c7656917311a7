import { EventEmitter } from 'node:events';

/** A purchase as expo-iap's native module serializes it on `platform`. */
export function createNativePurchase(platform, overrides = {}) {
  const platformFields =
    platform === 'ios'
      ? { store: 'apple', revocationDateIOS: null }
      : { store: 'google', isAcknowledgedAndroid: false };
  return {
    id: 'transaction-1',
    transactionId: 'transaction-1',
    productId: 'pro_lifetime',
    purchaseState: 'purchased',
    purchaseToken: 'token-1',
    transactionDate: 1_800_000_000_000,
    quantity: 1,
    isAutoRenewing: false,
    ...platformFields,
    ...overrides,
  };
}

/** The native half of expo-iap, after its ExpoIapModule.swift and ExpoIapModule.kt. */
export function createFakeIapModule(platform) {
  const emitter = new EventEmitter();

  function completePurchase(purchase) {
    emitter.emit('purchase-updated', purchase);
    return platform === 'ios' ? purchase : [purchase];
  }

  // Both platforms emit the error and also reject, with the error as JSON in the message.
  function failPurchase(code) {
    const payload = { code, message: 'Purchase failed' };
    emitter.emit('purchase-error', payload);
    throw new Error(`OPENIAP_ERROR_JSON:${JSON.stringify(payload)}`);
  }

  return {
    emitter,
    completePurchase,
    failPurchase,
    addListener: (eventName, listener) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [{ id: 'pro_lifetime', displayPrice: '9,99 €', platform }]),
    getAvailableItems: jest.fn(async () => []),
    requestPurchase: jest.fn(async () => completePurchase(createNativePurchase(platform))),
    syncIOS: jest.fn(async () => true),
    finishTransaction: jest.fn(async () => true),
    acknowledgePurchaseAndroid: jest.fn(async () => ({ responseCode: 0 })),
  };
}
