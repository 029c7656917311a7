import { ImageManipulator } from 'expo-image-manipulator';

import {
  createRootDirectories,
  deleteRootDirectories,
  Paths,
  writeCacheFile,
} from '../../../test/nativeMocks/expoFileSystem';
import { createNativeImageProcessor } from './createNativeImageProcessor';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/nativeMocks/expoFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(createRootDirectories);
afterEach(deleteRootDirectories);

function mockSourceImage(width, height) {
  const state = { savedImages: [], unreleasedCount: 1 };
  const release = () => state.unreleasedCount--;
  let scale = 1;
  state.context = {
    release,
    resize: (size) => (scale = size.width ? size.width / width : size.height / height),
    renderAsync: async () => {
      const size = { width: width * scale, height: height * scale };
      state.unreleasedCount++;
      const saveAsync = async ({ format }) => {
        state.savedImages.push({ ...size, format });
        return { uri: writeCacheFile('ImageManipulator/a.jpg') };
      };
      return { ...size, release, saveAsync };
    },
  };
  ImageManipulator.manipulate.mockReturnValue(state.context);
  return state;
}

const { createJpegCopy } = createNativeImageProcessor();

test.each([
  [4096, 3072, 2048, 1536],
  [1024, 8192, 256, 2048],
  [800, 600, 800, 600],
])('saves a %i×%i image as a %i×%i JPEG', async (sourceWidth, sourceHeight, width, height) => {
  const { savedImages } = mockSourceImage(sourceWidth, sourceHeight);

  await createJpegCopy('ph://A', 2048);

  expect(savedImages).toEqual([{ width, height, format: 'jpeg' }]);
});

test('returns the copy in the temporary directory', async () => {
  mockSourceImage(800, 600);

  expect(await createJpegCopy('ph://A', 2048)).toBe(Paths.cache.uri + '/temporary/a.jpg');
});

test('releases every native object after a resize', async () => {
  const state = mockSourceImage(4096, 3072);

  await createJpegCopy('ph://A', 2048);

  expect(state.unreleasedCount).toBe(0);
});

test('rejects and releases the context when the image cannot be loaded', async () => {
  const state = mockSourceImage(800, 600);
  state.context.renderAsync = () => Promise.reject(new Error('Image cannot be found'));

  await expect(createJpegCopy('ph://A', 2048)).rejects.toThrow('Image cannot be found');
  expect(state.unreleasedCount).toBe(0);
});
