import { createTestContext, launchContext } from '../../../test/createTestContext';
import { WRITE_FAILED } from '../commandResult';
import { isProAtom } from './entitlementAtom';
import { storeEntitlement } from './storeEntitlement';

const PRO = { isPro: true, productId: 'pro_lifetime' };

it('keeps Pro after the record store is erased and the app relaunches', () => {
  const context = createTestContext();

  storeEntitlement(context, PRO);

  context.services.recordStore.eraseAll();
  expect(launchContext(context.services).store.get(isProAtom)).toBe(true);
});

it('keeps the previous entitlement when the write fails', () => {
  const context = createTestContext();
  context.services.entitlementStore.isDiskFull = true;

  expect(storeEntitlement(context, PRO)).toEqual(WRITE_FAILED);
  expect(context.store.get(isProAtom)).toBe(false);
});
