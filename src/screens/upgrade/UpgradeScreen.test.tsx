import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPet } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { flushUpdates, pressControl } from '../../../test/userActions';

const BUY_LABEL = 'Buy Pro for $9.99';

// For the whole file: after a switch back to real timers, Testing Library's cleanup can hang.
jest.useFakeTimers();

async function openUpgrade(storeState = {}) {
  const services = createFakeServices();
  Object.assign(services.purchaseService, storeState);
  await renderApp({ services, records: { pets: [createPet()] } });
  await pressControl('Add pet');
  return services;
}

test('names the limit that opened it', async () => {
  await openUpgrade();

  expect(screen.getByText('The free version holds one pet.')).toBeOnTheScreen();
});

test('says that the purchase belongs to its store', async () => {
  await openUpgrade();

  expect(screen.getByText(/A purchase belongs to the app store/)).toBeOnTheScreen();
});

test('closes after a purchase and lifts the limit', async () => {
  const { toaster } = await openUpgrade();

  await pressControl(BUY_LABEL);
  await pressControl('Add pet');

  expect(toaster.successTitles).toEqual(['Pro is unlocked']);
  expect(screen.getByText('New pet')).toBeOnTheScreen();
});

test('opens one payment sheet for a double tap', async () => {
  const { purchaseService } = await openUpgrade();
  const requestPurchase = jest.spyOn(purchaseService, 'requestPurchase');
  const buyButton = screen.getByRole('button', { name: BUY_LABEL });

  act(() => {
    fireEvent.press(buyButton);
    fireEvent.press(buyButton);
  });
  await flushUpdates();

  expect(requestPurchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['pending', 'Purchase pending'],
  ['failed', 'The purchase failed'],
])('stays open and explains a %s purchase', async (nextPurchaseStatus, expectedTitle) => {
  await openUpgrade({ nextPurchaseStatus });

  await pressControl(BUY_LABEL);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('closes when a pending purchase completes', async () => {
  const { purchaseService } = await openUpgrade({ nextPurchaseStatus: 'pending' });
  await pressControl(BUY_LABEL);

  act(() => purchaseService.completePendingPurchase());
  await flushUpdates();

  expect(screen.queryByText('Purchase pending')).toBeNull();
  expect(screen.getByText('Your pets')).toBeOnTheScreen();
});

test('closes after a restore', async () => {
  const { toaster } = await openUpgrade({ ownership: 'owned', isSignInRequired: true });

  await pressControl('Restore purchase');

  expect(toaster.successTitles).toEqual(['Pro is restored']);
  expect(screen.getByText('Your pets')).toBeOnTheScreen();
});

test('reports the store as unavailable after 30 seconds without a price', async () => {
  await openUpgrade({ availability: 'unresponsive' });
  expect(screen.getByRole('button', { name: 'Getting the price' })).toBeBusy();

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
});

test('shows the price on a retry once the store is reachable', async () => {
  const { purchaseService } = await openUpgrade({ availability: 'unreachable' });
  await pressControl('Restore purchase');

  purchaseService.availability = 'available';
  await pressControl('Try again');

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  expect(screen.queryByText('Store unavailable, try later')).toBeNull();
});
