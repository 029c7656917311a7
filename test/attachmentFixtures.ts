import { PDFDocument } from '@cantoo/pdf-lib';

import type { FileStore } from '../src/services/fileStore';
import { JPEG_HEADER } from './fakes/photoFakes';

export const JPEG_BYTES = Uint8Array.from(JPEG_HEADER);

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
