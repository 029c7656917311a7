import { degrees, PDFDocument, type PDFPage } from '@cantoo/pdf-lib';

import type { AttachmentFailureReason } from '../../domain/packet/exhibit';
import type { PageLayout } from '../../services/pdfPrinter';
import { fitExhibitPage } from './fitExhibitPage';
import { flattenAnnotations } from './flattenAnnotations';
import { hasHiddenLayer, removeMetadata } from './hiddenContent';

export class UnusablePdfError extends Error {
  override name = 'UnusablePdfError';
  readonly reason: AttachmentFailureReason;

  constructor(reason: AttachmentFailureReason, options?: ErrorOptions) {
    super(`pdfBytes cannot be appended: ${reason}`, options);
    this.reason = reason;
  }
}

async function loadPdf(pdfBytes: Uint8Array): Promise<PDFDocument> {
  const source = await PDFDocument.load(pdfBytes, {
    ignoreEncryption: true,
    updateMetadata: false,
  });
  if (!source.isEncrypted) return source;
  try {
    // Many statements are encrypted with an empty user password, so every viewer opens them.
    return await PDFDocument.load(pdfBytes, { password: '', updateMetadata: false });
  } catch (error) {
    throw new UnusablePdfError('encrypted', { cause: error });
  }
}

/** Returns the intersection of the crop box and the media box, which is what a viewer shows. */
function getVisibleBox(page: PDFPage): Record<'left' | 'bottom' | 'right' | 'top', number> {
  const crop = page.getCropBox();
  const media = page.getMediaBox();
  return {
    left: Math.max(crop.x, media.x),
    bottom: Math.max(crop.y, media.y),
    right: Math.min(crop.x + crop.width, media.x + media.width),
    top: Math.min(crop.y + crop.height, media.y + media.height),
  };
}

/** Appends a page of `layout` to the document of `sourcePage`, and draws `sourcePage` upright on it. */
async function appendFittedPage(sourcePage: PDFPage, layout: PageLayout): Promise<void> {
  flattenAnnotations(sourcePage);
  // A blank page can lack a content stream, which embedding requires. This call creates one.
  sourcePage.pushOperators();
  const embeddedPage = await sourcePage.doc.embedPage(sourcePage, getVisibleBox(sourcePage));

  const clockwiseDegrees = ((sourcePage.getRotation().angle % 360) + 360) % 360;
  const isSideways = clockwiseDegrees % 180 === 90;
  const { width, height } = embeddedPage;
  const uprightSize = isSideways ? { width: height, height: width } : { width, height };
  const { pageSize, contentBox } = fitExhibitPage(uprightSize, layout);
  const scale = contentBox.width / uprightSize.width;

  const page = sourcePage.doc.addPage(pageSize);
  // The new page would inherit both values from the source's page tree.
  page.setRotation(degrees(0));
  page.setCropBox(0, 0, ...pageSize);
  // drawPage rotates about (x, y), so that point is the corner where the source's origin lands.
  page.drawPage(embeddedPage, {
    x: contentBox.x + (clockwiseDegrees >= 180 ? contentBox.width : 0),
    y: contentBox.y + (clockwiseDegrees === 90 || clockwiseDegrees === 180 ? contentBox.height : 0),
    xScale: scale,
    yScale: scale,
    rotate: degrees(-clockwiseDegrees),
  });
}

/**
 * Returns a page for `packet` for each page of the PDF. Rejects when the PDF is unusable.
 * The pages are built in the source document first, so a failure leaves nothing in `packet`.
 */
export async function createPdfPages(
  packet: PDFDocument,
  pdfBytes: Uint8Array,
  layout: PageLayout,
): Promise<PDFPage[]> {
  const source = await loadPdf(pdfBytes);
  const sourcePages = [...source.getPages()];
  if (sourcePages.length === 0) throw new Error('pdfBytes holds no pages');
  if (hasHiddenLayer(source)) throw new UnusablePdfError('hiddenLayer');
  removeMetadata(source);
  if (source.catalog.AcroForm() !== undefined) source.getForm().updateFieldAppearances();
  for (const sourcePage of sourcePages) await appendFittedPage(sourcePage, layout);
  return packet.copyPages(source, source.getPageIndices().slice(sourcePages.length));
}
