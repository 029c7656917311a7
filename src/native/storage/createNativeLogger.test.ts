import {
  createRootDirectories,
  deleteRootDirectories,
  File,
  Paths,
} from '../../../test/nativeMocks/expoFileSystem';
import { createNativeLogger } from './createNativeLogger';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/nativeMocks/expoFileSystem'));

beforeEach(createRootDirectories);
afterEach(deleteRootDirectories);

const logFile = new File(Paths.document, 'errors.log');

function readEntries() {
  return logFile
    .textSync()
    .split('\n')
    .map((line) => line.split(' | ')[1].trim());
}

test("logs the event with the error's name and code, without its message", () => {
  const error = Object.assign(new TypeError('Biscuit has diabetes'), { code: 'ERR_WRITE' });

  createNativeLogger().logError('storage.commitFailed', error);

  expect(readEntries()).toEqual(['storage.commitFailed TypeError ERR_WRITE']);
});

test.each([
  ['a thrown string', 'Biscuit has diabetes', 'event string'],
  ['a code that is a sentence', { code: 'Biscuit has diabetes' }, 'event'],
])('omits the text of %s', (_description, error, expectedEntry) => {
  createNativeLogger().logError('event', error);

  expect(readEntries()).toEqual([expectedEntry]);
});

test('keeps the latest 200 entries across launches', () => {
  for (let index = 0; index <= 200; index++) createNativeLogger().logError('event' + index, {});

  const entries = readEntries();
  expect([entries.length, entries[0], entries[199]]).toEqual([200, 'event1', 'event200']);
});

test('saves an entry whose write failed with the next entry', () => {
  const logger = createNativeLogger();
  Paths.document.delete();
  logger.logError('first', {});
  Paths.document.create();

  logger.logError('second', {});

  expect(readEntries()).toEqual(['first', 'second']);
});

test('deletes the file when the log is cleared', () => {
  const logger = createNativeLogger();
  logger.logError('event', {});

  logger.clearLog();

  expect(logFile.exists).toBe(false);
});
