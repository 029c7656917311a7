import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

async function openSettings({ isPro = false } = {}) {
  const { services } = await renderApp({ isPro, meta: {} });
  await pressControl('Settings');
  return services;
}

test('shows the app version', async () => {
  await openSettings();

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

test('shows Pro as active after an upgrade', async () => {
  await openSettings();

  await pressControl('Upgrade to Pro');
  await pressControl('Buy Pro for $9.99');

  expect(screen.getByText('Pro is active')).toBeOnTheScreen();
});

test('explains a restore that finds no purchase', async () => {
  await openSettings();

  await pressControl('Restore purchase');

  expect(screen.getByText('No purchase found')).toBeOnTheScreen();
});

test('keeps Pro when a restore cannot reach the store', async () => {
  const { purchaseService } = await openSettings({ isPro: true });
  purchaseService.availability = 'unreachable';

  await pressControl('Restore purchase');

  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
  expect(screen.getByText('Pro is active')).toBeOnTheScreen();
});

test.each([
  ['Privacy policy', 'When you contact us'],
  ['Terms of use', 'Check the figures'],
])('opens the document "%s"', async (title, expectedHeading) => {
  await openSettings();

  await pressControl(title);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
