import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';

import { createNativeAppLifecycle } from './createNativeAppLifecycle';

jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(async () => true),
}));

const logger = { logError: jest.fn() };

beforeEach(() => jest.clearAllMocks());

test('keeps the splash screen visible when created', () => {
  createNativeAppLifecycle(logger);

  expect([preventAutoHideAsync.mock.calls.length, hide.mock.calls.length]).toEqual([1, 0]);
});

test('hides the splash screen on request', () => {
  createNativeAppLifecycle(logger).hideSplashScreen();

  expect(hide).toHaveBeenCalledTimes(1);
});

test('reports the active and background states, and not inactive', () => {
  const listener = jest.fn();
  createNativeAppLifecycle(logger).addStateListener(listener);
  const emitChange = AppState.addEventListener.mock.lastCall[1];

  for (const state of ['inactive', 'background', 'active']) emitChange(state);

  expect(listener.mock.calls).toEqual([['background'], ['active']]);
});
