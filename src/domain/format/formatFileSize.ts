import type { DecimalSeparator } from './deviceLocale';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

/** Formats a size as `12 KB`, `3.4 MB` or `2 GB`. Kilobytes round up. */
export function formatFileSize(
  sizeBytes: number,
  decimalSeparator: DecimalSeparator = '.',
): string {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  const [unitBytes, unitName] = sizeBytes < GIGABYTE ? [MEGABYTE, 'MB'] : [GIGABYTE, 'GB'];
  const unitCount = Math.round((sizeBytes / unitBytes) * 10) / 10;
  return `${String(unitCount).replace('.', decimalSeparator)} ${unitName}`;
}
