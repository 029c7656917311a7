import { Linking, Platform } from 'react-native';

import { createNativeLinkOpener } from './createNativeLinkOpener';

const { dialPhoneNumber, openAppSettings } = createNativeLinkOpener();

beforeEach(() => {
  Linking.canOpenURL.mockResolvedValue(true);
  Linking.openURL.mockReset().mockResolvedValue(true);
});

test('opens the dialer with the number', async () => {
  expect(await dialPhoneNumber('(800) 555-0100')).toBe(true);
  expect(Linking.openURL.mock.calls).toEqual([['tel:8005550100']]);
});

test('resolves to false on a device without a dialer', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  expect(await dialPhoneNumber('800 555 0100')).toBe(false);
});

test('resolves to false for text without a number', async () => {
  expect(await dialPhoneNumber('see website')).toBe(false);
});

test('treats a rejection as a cancelled call on iOS and as a failure on Android', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  const [{ status }] = await Promise.allSettled([dialPhoneNumber('800 555 0100')]);

  expect(status).toBe(Platform.OS === 'ios' ? 'fulfilled' : 'rejected');
});

test("opens the app's settings", async () => {
  await openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
