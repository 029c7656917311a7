import {
  createRootDirectories,
  deleteRootDirectories,
  Paths,
  writeCacheFile,
} from '../../../test/nativeMocks/expoFileSystem';
import { createNativeFileStore } from './createNativeFileStore';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/nativeMocks/expoFileSystem'));

beforeEach(createRootDirectories);
afterEach(deleteRootDirectories);

const fileStore = createNativeFileStore();
const uri = fileStore.getFileUri('attachments', 'a.jpg');

test('keeps durable directories in documents and the temporary one in the cache', () => {
  expect([uri, fileStore.getFileUri('temporary', 'b.pdf')]).toEqual([
    Paths.document.uri + '/attachments/a.jpg',
    Paths.cache.uri + '/temporary/b.pdf',
  ]);
});

test('lists no files in a directory that does not exist', () => {
  expect(fileStore.listFileNames('snapshots')).toEqual([]);
});

test('creates the directory on the first write', () => {
  fileStore.writeFile(uri, 'text');

  expect(fileStore.listFileNames('attachments')).toEqual(['a.jpg']);
});

test('reads a file as text, bytes and base64', async () => {
  fileStore.writeFile(uri, 'é');

  expect(fileStore.readText(uri)).toBe('é');
  expect([...(await fileStore.readBytes(uri))]).toEqual([0xc3, 0xa9]);
  expect(await fileStore.readBase64(uri)).toBe('w6k=');
});

test('returns the size and image source of an existing file', () => {
  fileStore.writeFile(uri, 'text');

  expect([fileStore.getSizeBytes(uri), fileStore.getImageSource(uri)]).toEqual([4, { uri }]);
});

test('returns no size or image source for a missing file', () => {
  expect(fileStore.getSizeBytes(uri)).toBeUndefined();
  expect(fileStore.getImageSource(uri)).toBeUndefined();
});

test('replaces the destination of a move', async () => {
  fileStore.writeFile(uri, 'old');

  await fileStore.moveFile(writeCacheFile('new.jpg', 'new'), uri);

  expect(fileStore.readText(uri)).toBe('new');
});

test('rejects the move of a missing file', async () => {
  await expect(fileStore.moveFile(Paths.cache.uri + '/missing', uri)).rejects.toThrow('ENOENT');
});

test('ignores the deletion of a missing file or directory', () => {
  expect(() => {
    fileStore.deleteFile(uri);
    fileStore.clearDirectory('attachments');
  }).not.toThrow();
});

test("clears the libraries' copies with the temporary directory, and no other cache", () => {
  writeCacheFile('temporary/packet.pdf');
  writeCacheFile('ImagePicker/photo.jpg');
  writeCacheFile('ImageManipulator/photo.jpg');
  writeCacheFile('Print/packet.pdf');
  writeCacheFile('0F8FAD5B-D9CB-469F-A165-70867728950E/document');
  writeCacheFile('WebView/index');

  fileStore.clearDirectory('temporary');

  expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['WebView']);
});

test('reads from an offset and stops at the end of the file', () => {
  fileStore.writeFile(uri, Uint8Array.of(1, 2, 3, 4));
  const reader = fileStore.openReader(uri);

  const chunks = [[...reader.readBytes(2, 10)], [...reader.readBytes(0, 1)]];
  reader.close();

  expect([reader.sizeBytes, chunks]).toEqual([4, [[3, 4], [1]]]);
});

test('truncates the file that a writer opens', () => {
  fileStore.writeFile(uri, 'longer text');
  const writer = fileStore.openWriter(uri);

  writer.appendBytes(Uint8Array.of(97));
  writer.appendBytes(Uint8Array.of(98));
  writer.close();

  expect(fileStore.readText(uri)).toBe('ab');
});
