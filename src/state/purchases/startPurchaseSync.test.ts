import { createTestContext } from '../../../test/createTestContext';
import { isProAtom } from '../entitlement/entitlementAtom';
import { startPurchaseSync } from './startPurchaseSync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchApp({ isPro = false, ...storeState }) {
  const context = createTestContext({ isPro });
  Object.assign(context.services.purchaseService, storeState);
  const stopSync = startPurchaseSync(context);
  await jest.runAllTimersAsync();
  return { ...context.services, stopSync, getIsPro: () => context.store.get(isProAtom) };
}

it('grants and finishes a purchase that is open at launch', async () => {
  const app = await launchApp({ ownership: 'owned' });

  expect(app.getIsPro()).toBe(true);
  expect(app.purchaseService.finishedTransactionIds).toEqual(['transaction-1']);
});

it('grants nothing while a purchase is pending', async () => {
  const app = await launchApp({ ownership: 'pending' });

  expect(app.getIsPro()).toBe(false);
});

it('unlocks Pro when a pending purchase completes', async () => {
  const app = await launchApp({ ownership: 'pending' });

  app.purchaseService.completePendingPurchase();

  expect(app.getIsPro()).toBe(true);
  expect(app.toaster.successTitles).toEqual(['Pro is unlocked']);
});

it('unlocks Pro for a purchase that completed while the app was in the background', async () => {
  const app = await launchApp({ ownership: 'pending' });

  app.purchaseService.ownership = 'owned';
  app.appLifecycle.emitState('active');
  await jest.runAllTimersAsync();

  expect(app.getIsPro()).toBe(true);
});

it('revokes Pro when the store reports no purchase', async () => {
  const app = await launchApp({ isPro: true, ownership: 'notOwned' });

  expect(app.getIsPro()).toBe(false);
});

it.each(['unreachable', 'unresponsive'])('keeps Pro when the store is %s', async (availability) => {
  const app = await launchApp({ isPro: true, ownership: 'notOwned', availability });

  expect(app.getIsPro()).toBe(true);
});

it('keeps a purchase that completes during an older query', async () => {
  const app = await launchApp({});
  app.purchaseService.fetchOwnership = () =>
    new Promise((resolve) => setTimeout(resolve, 5000, { status: 'notOwned' }));

  app.appLifecycle.emitState('active');
  app.purchaseService.completePendingPurchase();
  await jest.runAllTimersAsync();

  expect(app.getIsPro()).toBe(true);
});

it('ignores the store after it is stopped', async () => {
  const app = await launchApp({});

  app.stopSync();
  app.purchaseService.completePendingPurchase();
  app.appLifecycle.emitState('active');
  await jest.runAllTimersAsync();

  expect(app.getIsPro()).toBe(false);
});
