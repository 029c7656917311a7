import { type PDFDocument, PDFPage } from '@cantoo/pdf-lib';

import type { PageLayout } from '../../services/pdfPrinter';
import { fitExhibitPage } from './fitExhibitPage';

/** Returns a page for `packet` that shows the JPEG. Rejects when `jpegBytes` is not a JPEG. */
export async function createImagePage(
  packet: PDFDocument,
  jpegBytes: Uint8Array,
  layout: PageLayout,
): Promise<PDFPage> {
  const image = await packet.embedJpg(jpegBytes);
  const { pageSize, contentBox } = fitExhibitPage(image, layout);
  const page = PDFPage.create(packet);
  page.setSize(...pageSize);
  page.drawImage(image, contentBox);
  return page;
}
