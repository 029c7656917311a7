import { PDFDocument } from '@cantoo/pdf-lib';

import type { FileStore } from '../src/services/fileStore';

/** The start marker and frame header of a 64 × 48 JPEG, which is all that pdf-lib reads. */
export const JPEG_BYTES = Uint8Array.of(
  0xff,
  0xd8,
  0xff,
  0xc0,
  0,
  11,
  8,
  0,
  48,
  0,
  64,
  1,
  1,
  0x11,
  0,
);

/** Returns a PDF with one page of text, after `customize` has changed it. */
export async function createPdfBytes(
  customize: (pdf: PDFDocument) => void = () => undefined,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.addPage([612, 792]).drawText('Attached statement', { x: 72, y: 700 });
  customize(pdf);
  return pdf.save();
}

export function writeAttachment(
  fileStore: FileStore,
  attachmentUri: string,
  content: Uint8Array | string,
): void {
  fileStore.writeFile(fileStore.getFileUri('attachments', attachmentUri), content);
}
