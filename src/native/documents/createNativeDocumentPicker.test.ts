import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import {
  createRootDirectories,
  deleteRootDirectories,
  File,
  Paths,
  writeCacheFile,
} from '../../../test/nativeMocks/expoFileSystem';
import { createNativeFileStore } from '../storage/createNativeFileStore';
import { createNativeDocumentPicker } from './createNativeDocumentPicker';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/nativeMocks/expoFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  types: { pdf: 'pdf', allFiles: 'allFiles' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

beforeEach(createRootDirectories);
afterEach(deleteRootDirectories);

const fileStore = createNativeFileStore();
const { pickDocument } = createNativeDocumentPicker(fileStore, { createId: () => 'id-1' });
const pickedFile = new File(Paths.document, 'picked');

/** iOS moves its import copy to a new cache directory. Android copies, and fails on an empty file. */
function mockPickedDocument(content, size = content.length) {
  pickedFile.write(content);
  pick.mockResolvedValue([{ uri: pickedFile.uri, name: 'Invoice 1/2.pdf', size }]);
  keepLocalCopy.mockReset().mockImplementation(async ({ files: [{ fileName }] }) => {
    if (Platform.OS === 'ios') pickedFile.delete();
    else if (content === '') return [{ status: 'error', copyError: 'No data was copied' }];
    return [{ status: 'success', localUri: writeCacheFile('uuid/' + fileName, content) }];
  });
}

test("returns a temporary copy with the document's name", async () => {
  mockPickedDocument('%PDF');

  const result = await pickDocument('pdf', 4);

  const expectedUri = Paths.cache.uri + '/temporary/id-1';
  expect(result).toEqual({ status: 'picked', uri: expectedUri, name: 'Invoice 1/2.pdf' });
  expect(fileStore.readText(expectedUri)).toBe('%PDF');
});

test("deletes the library's cache directory", async () => {
  mockPickedDocument('%PDF');

  await pickDocument('pdf', 4);

  expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['temporary']);
});

test.each([
  ['pdf', 'pdf'],
  ['backup', 'allFiles'],
])('filters a %s by the type %s', async (kind, type) => {
  mockPickedDocument('%PDF');

  await pickDocument(kind, 4);

  expect(pick).toHaveBeenLastCalledWith({ mode: 'import', type });
});

test('refuses an oversized document without copying it', async () => {
  mockPickedDocument('%PDF');

  expect(await pickDocument('pdf', 3)).toEqual({ status: 'tooLarge', name: 'Invoice 1/2.pdf' });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test("deletes a refused import copy on iOS, and never the user's file on Android", async () => {
  mockPickedDocument('%PDF');

  await pickDocument('pdf', 3);

  expect(pickedFile.exists).toBe(Platform.OS === 'android');
});

test('refuses and deletes an oversized copy when the provider reports no size', async () => {
  mockPickedDocument('%PDF', null);

  expect((await pickDocument('pdf', 3)).status).toBe('tooLarge');
  expect(fileStore.listFileNames('temporary')).toEqual([]);
});

test('returns an empty document as an empty file', async () => {
  mockPickedDocument('');

  const { uri } = await pickDocument('backup', 4);

  expect(fileStore.getSizeBytes(uri)).toBe(0);
});

test('reports a cancellation', async () => {
  pick.mockRejectedValue(Object.assign(new Error('canceled'), { code: 'OPERATION_CANCELED' }));

  expect(await pickDocument('pdf', 4)).toEqual({ status: 'cancelled' });
});

test('rejects when the picker fails', async () => {
  pick.mockRejectedValue(Object.assign(new Error('no presenter'), { code: 'NULL_PRESENTER' }));

  await expect(pickDocument('pdf', 4)).rejects.toThrow('no presenter');
});

test('rejects when the copy fails', async () => {
  mockPickedDocument('%PDF');
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left on device' }]);

  await expect(pickDocument('pdf', 4)).rejects.toThrow('No space left on device');
});
