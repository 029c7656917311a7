import { launchImageLibraryAsync } from 'expo-image-picker';

import {
  createRootDirectories,
  deleteRootDirectories,
  Paths,
  writeCacheFile,
} from '../../../test/nativeMocks/expoFileSystem';
import { createSystemPickerPhotoLibrary } from './createSystemPickerPhotoLibrary';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/nativeMocks/expoFileSystem'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

beforeEach(createRootDirectories);
afterEach(deleteRootDirectories);
beforeEach(() => launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null }));

const library = createSystemPickerPhotoLibrary();

test('returns the images in the temporary directory, in the order picked', async () => {
  const assets = ['b.jpg', 'a.png'].map((name) => ({ uri: writeCacheFile('ImagePicker/' + name) }));
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect(await library.pickImages(5)).toEqual({
    status: 'picked',
    uris: [Paths.cache.uri + '/temporary/b.jpg', Paths.cache.uri + '/temporary/a.png'],
  });
});

test.each([
  [1, false],
  [5, true],
])('limits the selection to %i', async (selectionLimit, allowsMultipleSelection) => {
  await library.pickImages(selectionLimit);

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection,
    selectionLimit,
  });
});

test('reports a cancellation', async () => {
  expect(await library.pickImages(5)).toEqual({ status: 'cancelled' });
});

test('rejects when the picker fails', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to parse PhotoPicker result'));

  await expect(library.pickImages(5)).rejects.toThrow('Failed to parse');
});
