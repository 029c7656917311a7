import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { createNativeHaptics } from './createNativeHaptics';

jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Context_Click: 'context-click' },
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

const playFeedback = Platform.OS === 'ios' ? impactAsync : performAndroidHapticsAsync;

test("plays the platform's light feedback", () => {
  createNativeHaptics({ logError: jest.fn() }).playLightImpact();

  expect(playFeedback).toHaveBeenLastCalledWith(Platform.OS === 'ios' ? 'light' : 'context-click');
});

test('logs a failure', async () => {
  const error = new Error('A haptics engine is not available');
  playFeedback.mockRejectedValueOnce(error);
  const logger = { logError: jest.fn() };

  createNativeHaptics(logger).playLightImpact();
  await new Promise(setImmediate);

  expect(logger.logError.mock.calls).toEqual([['haptics.playbackFailed', error]]);
});
