import {
  PDFCrossRefSection,
  type PDFDocument,
  type PDFObject,
  PDFRawStream,
  type PDFRef,
  PDFTrailer,
  PDFTrailerDict,
  typedArrayFor,
} from '@cantoo/pdf-lib';

import type { FileWriter } from '../../services/fileStore';

export type PdfFileWriter = {
  /** Moves the finished streams, such as images and copied pages, from the document to the file. */
  writeStreams: () => Promise<void>;
  /** Writes the remaining objects and the cross-reference table. */
  finishFile: () => Promise<void>;
};

type Serializable = Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>;

function serializeValue(value: Serializable): Uint8Array {
  const bytes = new Uint8Array(value.sizeInBytes());
  value.copyBytesInto(bytes, 0);
  return bytes;
}

function listObjectChunks(object: PDFObject): (Uint8Array | string)[] {
  if (!(object instanceof PDFRawStream)) return [serializeValue(object)];
  // `serializeValue` would copy the contents byte by byte, which is slow on Hermes.
  object.updateDict();
  return [serializeValue(object.dict), '\nstream\n', object.getContents(), '\nendstream'];
}

/**
 * Writes `document` in parts, so that memory holds one attachment at a time.
 * `PDFDocument.save` would hold every attachment twice.
 */
export function createPdfFileWriter(document: PDFDocument, fileWriter: FileWriter): PdfFileWriter {
  const { context } = document;
  const entries: { ref: PDFRef; offset: number }[] = [];
  let pendingChunks: Uint8Array[] = [];
  let pendingOffset = 0;
  let endOffset = 0;

  function addChunks(...chunks: (Uint8Array | string)[]): void {
    for (const bytes of chunks.map(typedArrayFor)) {
      pendingChunks.push(bytes);
      endOffset += bytes.length;
    }
  }

  function writeChunks(): void {
    const bytes = new Uint8Array(endOffset - pendingOffset);
    let offset = 0;
    for (const chunk of pendingChunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    fileWriter.appendBytes(bytes);
    pendingChunks = [];
    pendingOffset = endOffset;
  }

  async function moveObjects(isMatch: (object: PDFObject) => boolean): Promise<void> {
    await document.flush();
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      if (!isMatch(object)) continue;
      entries.push({ ref, offset: endOffset });
      addChunks(`${ref.objectNumber} 0 obj\n`, ...listObjectChunks(object), '\nendobj\n');
      context.delete(ref);
    }
  }

  async function writeStreams(): Promise<void> {
    await moveObjects((object) => object instanceof PDFRawStream);
    writeChunks();
  }

  async function finishFile(): Promise<void> {
    await moveObjects(() => true);
    const crossReferences = PDFCrossRefSection.create();
    entries.sort((first, second) => first.ref.objectNumber - second.ref.objectNumber);
    for (const { ref, offset } of entries) crossReferences.addEntry(ref, offset);
    const { Root, Info } = context.trailerInfo;
    const trailerEntries = context.obj({ Size: context.largestObjectNumber + 1, Root, Info });
    const trailer = PDFTrailer.forLastCrossRefSectionOffset(endOffset);
    addChunks(serializeValue(crossReferences), serializeValue(PDFTrailerDict.of(trailerEntries)));
    addChunks('\n', serializeValue(trailer), '\n');
    writeChunks();
  }

  addChunks(serializeValue(context.header), '\n');
  return { writeStreams, finishFile };
}
