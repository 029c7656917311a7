import { createTestContext, launchContext } from '../../../test/createTestContext';
import { isProAtom } from '../entitlement/entitlementAtom';
import { buyPro } from './buyPro';
import { fetchProPrice } from './fetchProPrice';
import { restorePro } from './restorePro';

let context;
let purchaseService;

beforeEach(() => {
  jest.useFakeTimers();
  context = createTestContext();
  purchaseService = context.services.purchaseService;
});

afterEach(() => jest.useRealTimers());

describe('fetchProPrice', () => {
  it('returns the localized price', async () => {
    expect(await fetchProPrice(context)).toBe('$9.99');
  });

  it('stops waiting after 30 seconds', async () => {
    purchaseService.availability = 'unresponsive';
    const onSettled = jest.fn();
    void fetchProPrice(context).then(onSettled);

    await jest.advanceTimersByTimeAsync(29_999);
    expect(onSettled).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onSettled).toHaveBeenCalledWith(undefined);
  });
});

describe('buyPro', () => {
  it('stores an entitlement that survives a relaunch', async () => {
    expect(await buyPro(context)).toBe('owned');
    expect(launchContext(context.services).store.get(isProAtom)).toBe(true);
  });

  it('finishes the purchase', async () => {
    await buyPro(context);
    await jest.runAllTimersAsync();

    expect(purchaseService.finishedTransactionIds).toEqual(['transaction-1']);
  });

  it('leaves the purchase unfinished when the entitlement cannot be stored', async () => {
    context.services.entitlementStore.isDiskFull = true;

    expect(await buyPro(context)).toBe('writeFailed');
    await jest.runAllTimersAsync();
    expect(purchaseService.finishedTransactionIds).toEqual([]);
  });

  it('keeps Pro when the purchase cannot be finished', async () => {
    jest.spyOn(purchaseService, 'finishPurchase').mockRejectedValue(new Error('offline'));

    expect(await buyPro(context)).toBe('owned');
    expect(context.store.get(isProAtom)).toBe(true);
  });

  it.each(['cancelled', 'pending', 'failed'])(
    'grants nothing for a %s purchase',
    async (status) => {
      purchaseService.nextPurchaseStatus = status;

      expect(await buyPro(context)).toBe(status);
      expect(context.store.get(isProAtom)).toBe(false);
    },
  );

  it.each(['owned', 'pending'])('opens no payment sheet when Pro is %s', async (ownership) => {
    purchaseService.ownership = ownership;
    jest.spyOn(purchaseService, 'requestPurchase');

    expect(await buyPro(context)).toBe(ownership);
    expect(purchaseService.requestPurchase).not.toHaveBeenCalled();
  });

  it('waits longer than 30 seconds for the payment sheet', async () => {
    const outcome = { status: 'purchased', transactionId: 'transaction-1' };
    purchaseService.requestPurchase = () =>
      new Promise((resolve) => setTimeout(resolve, 300_000, outcome));

    const status = buyPro(context);
    await jest.runAllTimersAsync();

    expect(await status).toBe('owned');
  });
});

describe('restorePro', () => {
  it('grants Pro that the store reports only after a sign-in', async () => {
    Object.assign(purchaseService, { ownership: 'owned', isSignInRequired: true });

    expect(await restorePro(context)).toBe('owned');
    expect(context.store.get(isProAtom)).toBe(true);
  });

  it('does not prompt when a query finds the purchase', async () => {
    purchaseService.ownership = 'owned';
    jest.spyOn(purchaseService, 'restoreOwnership');

    expect(await restorePro(context)).toBe('owned');
    expect(purchaseService.restoreOwnership).not.toHaveBeenCalled();
  });

  it('reports an account without the purchase', async () => {
    expect(await restorePro(context)).toBe('notOwned');
  });
});

describe.each([buyPro, restorePro])('%p', (command) => {
  it.each(['unreachable', 'unresponsive'])('reports an %s store', async (availability) => {
    purchaseService.availability = availability;

    const status = command(context);
    await jest.runAllTimersAsync();

    expect(await status).toBe('storeUnavailable');
  });
});
