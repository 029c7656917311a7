import type { FileReader } from '../../../services/fileStore';
import { InvalidDataError } from '../../validation/invalidDataError';

export function createDamagedZipError(): InvalidDataError {
  return new InvalidDataError('The ZIP file is cut off or damaged. Try another copy of it.');
}

/** Reads exactly `byteCount` bytes. The archive supplies both numbers, so they are checked. */
export function readZipRange(reader: FileReader, offset: number, byteCount: number): Uint8Array {
  if (offset < 0 || offset + byteCount > reader.sizeBytes) throw createDamagedZipError();
  return reader.readBytes(offset, byteCount);
}

export function readZipView(reader: FileReader, offset: number, byteCount: number): DataView {
  const bytes = readZipRange(reader, offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
