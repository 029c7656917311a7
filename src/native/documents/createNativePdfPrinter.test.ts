import { printToFileAsync } from 'expo-print';

import {
  createRootDirectories,
  deleteRootDirectories,
  Paths,
  writeCacheFile,
} from '../../../test/nativeMocks/expoFileSystem';
import { createNativePdfPrinter } from './createNativePdfPrinter';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/nativeMocks/expoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(createRootDirectories);
afterEach(deleteRootDirectories);
afterEach(() => jest.useRealTimers());

const margins = { top: 40, right: 40, bottom: 60, left: 40 };
const A4_LAYOUT = { width: 595.28, height: 841.89, margins };
const { printHtml } = createNativePdfPrinter();

test('returns the PDF in the temporary directory', async () => {
  printToFileAsync.mockResolvedValue({ uri: writeCacheFile('Print/a.pdf') });

  expect(await printHtml('<p>', A4_LAYOUT)).toBe(Paths.cache.uri + '/temporary/a.pdf');
});

test('passes whole points, the margins and a fixed text zoom', async () => {
  printToFileAsync.mockResolvedValue({ uri: writeCacheFile('Print/a.pdf') });

  await printHtml('<p>', A4_LAYOUT);

  expect(printToFileAsync.mock.lastCall).toEqual([
    { html: '<p>', width: 595, height: 842, margins, textZoom: 100 },
  ]);
});

test('rejects when rendering fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('Error occurred while printing to PDF'));

  await expect(printHtml('<p>', A4_LAYOUT)).rejects.toThrow('while printing');
});

test('rejects a result without a uri', async () => {
  printToFileAsync.mockResolvedValue({});

  await expect(printHtml('<p>', A4_LAYOUT)).rejects.toThrow('without a uri');
});

test('rejects when the renderer never responds', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValue(new Promise(() => undefined));

  const printJob = printHtml('<p>', A4_LAYOUT);
  jest.runAllTimers();

  await expect(printJob).rejects.toThrow('90000 ms');
});
