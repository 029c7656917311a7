import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import type { FileReader, FileWriter } from '../../../services/fileStore';
import { InvalidDataError } from '../../validation/invalidDataError';
import { quoteText } from '../../validation/quoteText';
import type { ProgressTracker } from '../progressTracker';
import type { ZipEntry } from './listZipEntries';
import { readZipRange, readZipView } from './readZipRange';

type Decoder = {
  chunkBytes: number;
  decodeChunk: (chunk: Uint8Array, isLastChunk: boolean) => Uint8Array;
};

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const LOCAL_HEADER_BYTES = 30;

function createDamagedEntryError(entry: ZipEntry, cause?: unknown): InvalidDataError {
  const message = `${quoteText(entry.name)} in the ZIP file is damaged. Try another copy of the backup.`;
  return new InvalidDataError(message, { cause });
}

function createDeflateDecoder(entry: ZipEntry): Decoder {
  let output: Uint8Array = new Uint8Array();
  const inflater = new Inflate((bytes) => {
    output = bytes;
  });
  return {
    // Deflate expands by up to 1,032 times, so this bounds one chunk's output at 17 MB.
    chunkBytes: 16 * 1024,
    decodeChunk: (chunk, isLastChunk) => {
      try {
        inflater.push(chunk, isLastChunk);
      } catch (error) {
        throw createDamagedEntryError(entry, error);
      }
      return output;
    },
  };
}

function createDecoder(entry: ZipEntry): Decoder {
  if (entry.isEncrypted) {
    throw new InvalidDataError('The ZIP file has a password. Use a copy without one.');
  }
  if (entry.compressionMethod === STORED_METHOD) {
    return { chunkBytes: 256 * 1024, decodeChunk: (chunk) => chunk };
  }
  if (entry.compressionMethod === DEFLATE_METHOD) return createDeflateDecoder(entry);
  throw new InvalidDataError(
    'The ZIP file uses a kind of compression that the app can’t read. Use the original backup.',
  );
}

function getContentOffset(reader: FileReader, { localHeaderOffset }: ZipEntry): number {
  const header = readZipView(reader, localHeaderOffset, LOCAL_HEADER_BYTES);
  const nameLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  return localHeaderOffset + LOCAL_HEADER_BYTES + nameLength + extraLength;
}

/** Streams `entry` to `writer`, verifying its checksum. Writes at most `entry.sizeBytes`. */
export async function extractZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  writer: FileWriter,
  progress: ProgressTracker,
): Promise<void> {
  const { chunkBytes, decodeChunk } = createDecoder(entry);
  const startOffset = getContentOffset(reader, entry);
  const endOffset = startOffset + entry.compressedSizeBytes;
  let sizeBytes = 0;
  let crc32 = 0;

  for (let offset = startOffset; offset < endOffset; offset += chunkBytes) {
    const chunk = readZipRange(reader, offset, Math.min(chunkBytes, endOffset - offset));
    const bytes = decodeChunk(chunk, offset + chunkBytes >= endOffset);
    sizeBytes += bytes.length;
    if (sizeBytes > entry.sizeBytes) throw createDamagedEntryError(entry);
    crc32 = updateCrc32(bytes, crc32);
    if (bytes.length > 0) writer.appendBytes(bytes);
    await progress.addCompletedBytes(chunk.length);
  }

  if (sizeBytes !== entry.sizeBytes || crc32 !== entry.crc32) throw createDamagedEntryError(entry);
}
