import { Platform } from 'react-native';

import {
  createFakeIapModule,
  createNativePurchase,
} from '../../../test/nativeMocks/createFakeIapModule';
import { createNativePurchaseService } from './createNativePurchaseService';

// expo-iap's JavaScript runs unchanged. It caches its native module, so tests refill one object.
const mockIapModule = {};
jest.mock('expo-modules-core', () => ({
  requireNativeModule: () => mockIapModule,
  UnavailabilityError: class extends Error {},
}));

const isIos = Platform.OS === 'ios';
let service;
let purchase;
let purchaseCount = 0;

beforeEach(() => {
  Object.assign(mockIapModule, createFakeIapModule(Platform.OS));
  service = createNativePurchaseService();
  // On iOS, expo-iap emits each transaction id only once in a process.
  purchase = createNativePurchase(Platform.OS, { id: `transaction-${++purchaseCount}` });
});

function failNextPurchase(code) {
  mockIapModule.requestPurchase.mockImplementation(async () => mockIapModule.failPurchase(code));
}

describe('fetchProduct', () => {
  it('returns the localized price', async () => {
    expect(await service.fetchProduct()).toEqual({
      productId: 'pro_lifetime',
      localizedPrice: '9,99 €',
    });
  });

  it('rejects when the store does not list the product', async () => {
    mockIapModule.fetchProducts.mockResolvedValue([]);

    await expect(service.fetchProduct()).rejects.toThrow('no price for pro_lifetime');
  });

  it('rejects when the connection is refused', async () => {
    mockIapModule.initConnection.mockResolvedValue(false);

    await expect(service.fetchProduct()).rejects.toThrow('initConnection returned false');
  });
});

describe('fetchOwnership', () => {
  it('reports a completed purchase without a prompt', async () => {
    mockIapModule.getAvailableItems.mockResolvedValue([purchase]);

    expect(await service.fetchOwnership()).toEqual({ status: 'owned', transactionId: purchase.id });
    expect(mockIapModule.syncIOS).not.toHaveBeenCalled();
  });

  it.each([
    ['pending', { purchaseState: 'pending' }],
    ['notOwned', { purchaseState: 'unknown' }],
    ['notOwned', { productId: 'other_product' }],
    ['notOwned', { revocationDateIOS: 1_800_000_000_000 }],
  ])('reports %s for a purchase with %j', async (status, overrides) => {
    mockIapModule.getAvailableItems.mockResolvedValue([{ ...purchase, ...overrides }]);

    expect(await service.fetchOwnership()).toEqual({ status });
  });

  it('rejects when the query fails', async () => {
    mockIapModule.getAvailableItems.mockRejectedValue(new Error('Service unavailable'));

    await expect(service.fetchOwnership()).rejects.toThrow('Service unavailable');
  });
});

describe('restoreOwnership', () => {
  it('reports the purchase, after an account sync on iOS', async () => {
    mockIapModule.getAvailableItems.mockResolvedValue([purchase]);

    expect(await service.restoreOwnership()).toMatchObject({ status: 'owned' });
    expect(mockIapModule.syncIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });

  it('reports the purchase on the device when the sign-in prompt is dismissed', async () => {
    mockIapModule.syncIOS.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_UNEXPECTED' }));
    mockIapModule.getAvailableItems.mockResolvedValue([purchase]);

    expect(await service.restoreOwnership()).toMatchObject({ status: 'owned' });
  });

  it('rejects when the store cannot be reached', async () => {
    const nativeMethod = isIos ? mockIapModule.syncIOS : mockIapModule.getAvailableItems;
    nativeMethod.mockRejectedValue(new Error('No network'));

    await expect(service.restoreOwnership()).rejects.toThrow('No network');
  });
});

describe('requestPurchase', () => {
  it('reports a purchase and leaves it unfinished', async () => {
    mockIapModule.requestPurchase.mockImplementation(async () =>
      mockIapModule.completePurchase(purchase),
    );

    const outcome = await service.requestPurchase();

    expect(outcome).toEqual({ status: 'purchased', transactionId: purchase.id });
    expect(mockIapModule.finishTransaction).not.toHaveBeenCalled();
    expect(mockIapModule.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
  });

  it('reports a purchase that is returned and not emitted', async () => {
    mockIapModule.requestPurchase.mockResolvedValue(isIos ? purchase : [purchase]);

    expect(await service.requestPurchase()).toMatchObject({ status: 'purchased' });
  });

  it('reports an error that is emitted after an empty result', async () => {
    mockIapModule.requestPurchase.mockImplementation(async () => {
      setTimeout(() => mockIapModule.emitter.emit('purchase-error', { code: 'user-cancelled' }));
      return isIos ? null : [];
    });

    expect(await service.requestPurchase()).toEqual({ status: 'cancelled' });
  });

  it('reports an error that is thrown and not emitted', async () => {
    mockIapModule.requestPurchase.mockRejectedValue(
      new Error('OPENIAP_ERROR_JSON:{"code":"user-cancelled"}'),
    );

    expect(await service.requestPurchase()).toEqual({ status: 'cancelled' });
  });

  it('reports a purchase in the pending state', async () => {
    mockIapModule.requestPurchase.mockImplementation(async () =>
      mockIapModule.completePurchase({ ...purchase, purchaseState: 'pending' }),
    );

    expect(await service.requestPurchase()).toEqual({ status: 'pending' });
  });

  it.each([
    ['cancelled', 'user-cancelled'],
    ['pending', 'deferred-payment'],
    ['pending', 'pending'],
    ['failed', 'purchase-error'],
    ['failed', 'item-unavailable'],
    ['failed', 'unknown'],
  ])('reports %s for the error code %s', async (status, code) => {
    failNextPurchase(code);

    expect(await service.requestPurchase()).toEqual({ status });
  });

  it.each([
    'billing-unavailable',
    'connection-closed',
    'init-connection',
    'network-error',
    'not-prepared',
    'service-disconnected',
    'service-error',
    'service-timeout',
  ])('rejects for the error code %s', async (code) => {
    failNextPurchase(code);

    await expect(service.requestPurchase()).rejects.toThrow('the store is unreachable');
  });

  it('treats already-owned as a restore', async () => {
    failNextPurchase('already-owned');
    mockIapModule.getAvailableItems.mockResolvedValue([purchase]);

    const outcome = await service.requestPurchase();

    expect(outcome).toEqual({ status: 'purchased', transactionId: purchase.id });
  });

  it('removes its listeners when it settles', async () => {
    failNextPurchase('user-cancelled');

    await service.requestPurchase();

    expect(mockIapModule.emitter.eventNames()).toEqual([]);
  });
});

describe('finishPurchase', () => {
  it('finishes the purchase without consuming it', async () => {
    mockIapModule.getAvailableItems.mockResolvedValue([purchase]);
    await service.fetchOwnership();

    await service.finishPurchase(purchase.id);

    if (isIos) expect(mockIapModule.finishTransaction).toHaveBeenCalledWith(purchase, false);
    else expect(mockIapModule.acknowledgePurchaseAndroid).toHaveBeenCalledWith('token-1');
  });

  it('skips a purchase that is already acknowledged', async () => {
    mockIapModule.getAvailableItems.mockResolvedValue([
      { ...purchase, isAcknowledgedAndroid: true },
    ]);
    await service.fetchOwnership();

    await service.finishPurchase(purchase.id);

    expect(mockIapModule.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
  });
});

describe('addPurchaseListener', () => {
  it('reports a purchase that completes outside the payment sheet', () => {
    const listener = jest.fn();
    service.addPurchaseListener(listener);

    mockIapModule.completePurchase(purchase);

    expect(listener.mock.calls).toEqual([[purchase.id]]);
  });

  it.each([{ purchaseState: 'pending' }, { revocationDateIOS: 1_800_000_000_000 }])(
    'ignores an update with %j',
    (overrides) => {
      const listener = jest.fn();
      service.addPurchaseListener(listener);

      mockIapModule.completePurchase({ ...purchase, ...overrides });

      expect(listener).not.toHaveBeenCalled();
    },
  );

  it('ignores the purchase that requestPurchase reports', async () => {
    const listener = jest.fn();
    service.addPurchaseListener(listener);
    mockIapModule.requestPurchase.mockImplementation(async () =>
      mockIapModule.completePurchase(purchase),
    );

    await service.requestPurchase();

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops reporting after removal', () => {
    const listener = jest.fn();
    const removeListener = service.addPurchaseListener(listener);

    removeListener();
    mockIapModule.completePurchase(purchase);

    expect(listener).not.toHaveBeenCalled();
  });
});
