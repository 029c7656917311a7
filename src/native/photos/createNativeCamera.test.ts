import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import {
  createRootDirectories,
  deleteRootDirectories,
  Paths,
  writeCacheFile,
} from '../../../test/nativeMocks/expoFileSystem';
import { createNativeCamera } from './createNativeCamera';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/nativeMocks/expoFileSystem'));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

beforeEach(createRootDirectories);
afterEach(deleteRootDirectories);
beforeEach(() => {
  launchCameraAsync.mockReset();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

const camera = createNativeCamera();

test('returns the photo in the temporary directory', async () => {
  const assets = [{ uri: writeCacheFile('ImagePicker/a.jpg') }];
  launchCameraAsync.mockResolvedValue({ canceled: false, assets });

  expect(await camera.takePhoto()).toEqual({
    status: 'picked',
    uris: [Paths.cache.uri + '/temporary/a.jpg'],
  });
});

test('reports a cancellation', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.takePhoto()).toEqual({ status: 'cancelled' });
});

test('reports a denial without opening the camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await camera.takePhoto()).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('rejects when the device has no camera app', async () => {
  launchCameraAsync.mockRejectedValue(new Error('Failed to resolve activity'));

  await expect(camera.takePhoto()).rejects.toThrow('Failed to resolve activity');
});
