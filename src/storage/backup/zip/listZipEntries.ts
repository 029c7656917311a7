import { strFromU8 } from 'fflate';

import type { FileReader } from '../../../services/fileStore';
import { createDamagedZipError, readZipView } from './readZipRange';

// Field offsets are those of PKWARE's APPNOTE.TXT, sections 4.3.12 to 4.3.16 and 4.5.3.

export type ZipEntry = {
  /** Uses `/` as the separator. Untrusted: it is never used as a path. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  sizeBytes: number;
  compressedSizeBytes: number;
  localHeaderOffset: number;
};

const FOOTER_SIGNATURE = 0x06054b50;
const FOOTER_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_FOOTER_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const HEADER_SIGNATURE = 0x02014b50;
const HEADER_BYTES = 46;
/** Holds about 300,000 entries. */
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function findFooterOffset(reader: FileReader): number {
  const tailOffset = Math.max(0, reader.sizeBytes - FOOTER_BYTES - MAX_COMMENT_BYTES);
  const tail = readZipView(reader, tailOffset, reader.sizeBytes - tailOffset);
  for (let offset = tail.byteLength - FOOTER_BYTES; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === FOOTER_SIGNATURE) return tailOffset + offset;
  }
  throw createDamagedZipError();
}

type DirectoryLocation = { offset: number; sizeBytes: number; footerOffset: number };

function locateDirectory(reader: FileReader): DirectoryLocation {
  const footerOffset = findFooterOffset(reader);
  if (footerOffset >= ZIP64_LOCATOR_BYTES) {
    const locator = readZipView(reader, footerOffset - ZIP64_LOCATOR_BYTES, ZIP64_LOCATOR_BYTES);
    if (locator.getUint32(0, true) === ZIP64_LOCATOR_SIGNATURE) {
      const zip64FooterOffset = getUint64(locator, 8);
      const zip64Footer = readZipView(reader, zip64FooterOffset, ZIP64_FOOTER_BYTES);
      return {
        offset: getUint64(zip64Footer, 48),
        sizeBytes: getUint64(zip64Footer, 40),
        footerOffset: zip64FooterOffset,
      };
    }
  }
  const footer = readZipView(reader, footerOffset, FOOTER_BYTES);
  return {
    offset: footer.getUint32(16, true),
    sizeBytes: footer.getUint32(12, true),
    footerOffset,
  };
}

function applyZip64Values(entry: ZipEntry, extraFields: DataView): void {
  const markedKeys = (['sizeBytes', 'compressedSizeBytes', 'localHeaderOffset'] as const).filter(
    (key) => entry[key] === ZIP64_MARKER,
  );
  if (markedKeys.length === 0) return;

  let offset = 0;
  while (offset + 4 + 8 * markedKeys.length <= extraFields.byteLength) {
    if (extraFields.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      for (const [index, key] of markedKeys.entries()) {
        entry[key] = getUint64(extraFields, offset + 4 + 8 * index);
      }
      return;
    }
    offset += 4 + extraFields.getUint16(offset + 2, true);
  }
  throw createDamagedZipError();
}

function parseHeader(directory: DataView, offset: number): { entry: ZipEntry; endOffset: number } {
  const nameOffset = offset + HEADER_BYTES;
  if (nameOffset > directory.byteLength || directory.getUint32(offset, true) !== HEADER_SIGNATURE) {
    throw createDamagedZipError();
  }
  const nameLength = directory.getUint16(offset + 28, true);
  const extraLength = directory.getUint16(offset + 30, true);
  const endOffset = nameOffset + nameLength + extraLength + directory.getUint16(offset + 32, true);
  if (endOffset > directory.byteLength) throw createDamagedZipError();

  const { buffer, byteOffset } = directory;
  // The names that a backup uses are ASCII, so Latin-1 decoding is exact for them.
  const name = strFromU8(new Uint8Array(buffer, byteOffset + nameOffset, nameLength), true);
  const entry: ZipEntry = {
    name: name.replaceAll('\\', '/'),
    isEncrypted: (directory.getUint16(offset + 8, true) & 1) === 1,
    compressionMethod: directory.getUint16(offset + 10, true),
    crc32: directory.getInt32(offset + 16, true),
    compressedSizeBytes: directory.getUint32(offset + 20, true),
    sizeBytes: directory.getUint32(offset + 24, true),
    localHeaderOffset: directory.getUint32(offset + 42, true),
  };
  applyZip64Values(entry, new DataView(buffer, byteOffset + nameOffset + nameLength, extraLength));
  return { entry, endOffset };
}

/**
 * Reads the central directory. fflate's streaming `Unzip` finds entries by scanning for signatures
 * instead, and silently truncates an entry whose content includes one.
 */
export function listZipEntries(reader: FileReader): ZipEntry[] {
  const location = locateDirectory(reader);
  // In a truncated archive, the footer that was found can be part of an entry's content.
  const endsAtFooter = location.offset + location.sizeBytes === location.footerOffset;
  if (!endsAtFooter || location.sizeBytes > MAX_DIRECTORY_BYTES) throw createDamagedZipError();
  const directory = readZipView(reader, location.offset, location.sizeBytes);

  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directory.byteLength) {
    const { entry, endOffset } = parseHeader(directory, offset);
    entries.push(entry);
    offset = endOffset;
  }
  return entries;
}
