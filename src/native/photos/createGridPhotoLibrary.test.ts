import {
  CameraRoll,
  iosRefreshGallerySelection,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { DeviceEventEmitter } from 'react-native';

import { createGridPhotoLibrary } from './createGridPhotoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { getPhotos: jest.fn() },
  cameraRollEventEmitter: jest.requireActual('react-native').DeviceEventEmitter,
  iosRefreshGallerySelection: jest.fn(),
  iosRequestReadWriteGalleryPermission: jest.fn(),
}));

function mockPage(hasNextPage) {
  CameraRoll.getPhotos.mockResolvedValue({
    edges: [{ node: { image: { uri: 'ph://B/L0/001' } } }],
    page_info: { has_next_page: hasNextPage, end_cursor: 'ph://B/L0/001' },
  });
}

const library = createGridPhotoLibrary();

test.each([
  ['granted', 'granted'],
  ['limited', 'limited'],
  ['denied', 'denied'],
  ['unavailable', 'denied'],
  ['not-determined', 'denied'],
])('maps the permission status %s to %s', async (status, expectedAccess) => {
  iosRequestReadWriteGalleryPermission.mockResolvedValue(status);

  expect(await library.requestAccess()).toBe(expectedAccess);
});

test('lists a page of photos with the cursor of the next', async () => {
  mockPage(true);

  expect(await library.listPhotos()).toEqual({
    uris: ['ph://B/L0/001'],
    nextCursor: 'ph://B/L0/001',
  });
});

test('requests photos, without videos, after the cursor', async () => {
  mockPage(true);

  await library.listPhotos('ph://A/L0/001');

  expect(CameraRoll.getPhotos.mock.lastCall).toEqual([
    { first: 90, after: 'ph://A/L0/001', assetType: 'Photos' },
  ]);
});

test('returns no cursor on the last page', async () => {
  mockPage(false);

  expect((await library.listPhotos()).nextCursor).toBeUndefined();
});

test('rejects when access was revoked', async () => {
  CameraRoll.getPhotos.mockRejectedValue(new Error('Access to photo library was denied'));

  await expect(library.listPhotos()).rejects.toThrow('was denied');
});

test('resolves the edit of a limited selection only when the selection changes', async () => {
  iosRefreshGallerySelection.mockResolvedValue(true);
  const events = [];
  const edit = library.editLimitedSelection().then(() => events.push('resolved'));
  await new Promise(setImmediate);

  events.push('changed');
  DeviceEventEmitter.emit('onLibrarySelectionChange');
  await edit;

  expect(events).toEqual(['changed', 'resolved']);
});

test('rejects the edit when access is not limited', async () => {
  iosRefreshGallerySelection.mockRejectedValue(new Error("permission isn't limited"));

  await expect(library.editLimitedSelection()).rejects.toThrow("isn't limited");
});
