import { formatFileSize } from './formatFileSize';

test.each([
  [1, '1 KB'],
  [300 * 1024, '300 KB'],
  [3.44 * 1024 ** 2, '3.4 MB'],
  [2 * 1024 ** 3, '2 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test('uses the decimal separator of the locale', () => {
  expect(formatFileSize(1.5 * 1024 ** 2, ',')).toBe('1,5 MB');
});
