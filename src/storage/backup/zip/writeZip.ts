import { buf as updateCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import type { FileReader, FileStore } from '../../../services/fileStore';
import type { ArchiveSource } from '../archiveLayout';
import { createProgressTracker, type ProgressTracker, type TaskOptions } from '../progressTracker';

const CHUNK_BYTES = 256 * 1024;
const STORED_METHOD = 0;
/** The local header, data descriptor and directory header of an entry, without its name. */
const ENTRY_OVERHEAD_BYTES = 30 + 16 + 46;
/** The end of the central directory, with its ZIP64 records. */
const FOOTER_BYTES = 98;

/** Returns an upper bound on the size of the archive. Entry names are ASCII. */
export function getZipSizeBytes(sources: ArchiveSource[]): number {
  return sources.reduce(
    (total, { entryName, sizeBytes }) =>
      total + ENTRY_OVERHEAD_BYTES + 2 * entryName.length + sizeBytes,
    FOOTER_BYTES,
  );
}

// fflate's `ZipPassThrough` does the same, with a checksum that is three times slower on Hermes.
async function addStoredEntry(
  zip: Zip,
  entryName: string,
  reader: FileReader,
  progress: ProgressTracker,
): Promise<void> {
  const entry: ZipInputFile = { filename: entryName, compression: STORED_METHOD, size: 0, crc: 0 };
  zip.add(entry);
  let isLastChunk = false;
  while (!isLastChunk) {
    const chunk = reader.readBytes(entry.size, CHUNK_BYTES);
    isLastChunk = chunk.length < CHUNK_BYTES;
    entry.size += chunk.length;
    entry.crc = updateCrc32(chunk, entry.crc);
    entry.ondata?.(null, chunk.slice(), isLastChunk);
    await progress.addCompletedBytes(chunk.length);
  }
}

/** Streams `sources` into an uncompressed ZIP: JPEG and PDF files are already compressed. */
export async function writeZip(
  fileStore: FileStore,
  zipUri: string,
  sources: ArchiveSource[],
  options: TaskOptions,
): Promise<void> {
  const progress = createProgressTracker(getZipSizeBytes(sources), options);
  const writer = fileStore.openWriter(zipUri);
  try {
    const zip = new Zip((error, bytes) => {
      if (error !== null) throw error;
      if (bytes.length > 0) writer.appendBytes(bytes);
    });
    for (const { entryName, uri } of sources) {
      const reader = fileStore.openReader(uri);
      try {
        await addStoredEntry(zip, entryName, reader, progress);
      } finally {
        reader.close();
      }
    }
    zip.end();
  } finally {
    writer.close();
  }
}
