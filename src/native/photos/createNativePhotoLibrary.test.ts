import { Platform } from 'react-native';

import { createNativePhotoLibrary } from './createNativePhotoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-image-picker', () => ({}));

test('uses the grid on iOS and the system picker on Android', () => {
  const expectedKind = { ios: 'grid', android: 'systemPicker' }[Platform.OS];

  expect(createNativePhotoLibrary().kind).toBe(expectedKind);
});
