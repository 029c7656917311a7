import { PDFDocument, type PDFPage, StandardFonts } from '@cantoo/pdf-lib';

import type { Attachment } from '../domain/evidence/evidenceAttachments';
import type { AttachmentFailureReason, Exhibit, FailedAttachment } from '../domain/packet/exhibit';
import { listIncludedAttachments } from '../domain/packet/packetOptions';
import type { PacketProgress } from '../domain/packet/packetProgress';
import type { PageLayout } from '../services/pdfPrinter';
import type { DeviceServices } from '../services/services';
import { getPacketTitle } from './getPacketTitle';
import { renderPacketHtml } from './html/renderPacketHtml';
import type { PacketContent, PacketRequest } from './packetContent';
import { createImagePage } from './pdf/createImagePage';
import { createPdfPages, EncryptedPdfError } from './pdf/createPdfPages';
import { stampExhibitHeadings, stampFooters } from './pdf/stampPages';

type PacketServices = Pick<DeviceServices, 'fileStore' | 'logger' | 'pdfPrinter'>;

export type PacketPdf = {
  pdfBytes: Uint8Array;
  pageCount: number;
  exhibitCount: number;
  failedAttachments: FailedAttachment[];
};

async function createExhibitPages(
  { fileStore, logger }: PacketServices,
  packet: PDFDocument,
  attachment: Attachment,
  layout: PageLayout,
): Promise<{ pages: PDFPage[] } | { reason: AttachmentFailureReason }> {
  const fileUri = fileStore.getFileUri('attachments', attachment.uri);
  try {
    if (fileStore.getSizeBytes(fileUri) === undefined) return { reason: 'missing' };
    const bytes = await fileStore.readBytes(fileUri);
    if (attachment.kind === 'image')
      return { pages: [await createImagePage(packet, bytes, layout)] };
    return { pages: await createPdfPages(packet, bytes, layout) };
  } catch (error) {
    logger.logError('packet.attachmentFailed', error);
    return { reason: error instanceof EncryptedPdfError ? 'encrypted' : 'unreadable' };
  }
}

async function printBody(
  { fileStore, pdfPrinter }: PacketServices,
  content: PacketContent,
): Promise<PDFDocument> {
  const printedUri = await pdfPrinter.printHtml(renderPacketHtml(content), content.layout);
  try {
    return await PDFDocument.load(await fileStore.readBytes(printedUri));
  } finally {
    fileStore.deleteFile(printedUri);
  }
}

/**
 * Builds the packet: the printed HTML, then the exhibits. Exhibits are read first, because the
 * HTML lists their numbers and names the attachments that failed. Rejects when printing fails.
 *
 * This module evaluates pdf-lib, so it is loaded with `import()`.
 */
export async function createPacketPdf(
  services: PacketServices,
  request: PacketRequest,
  onProgress: (progress: PacketProgress) => void,
): Promise<PacketPdf> {
  const attachments = listIncludedAttachments(request.evidenceItems, request.options);
  const stepCount = attachments.length + 2;
  const packet = await PDFDocument.create({ updateMetadata: false });
  const headingFont = await packet.embedFont(StandardFonts.HelveticaBold);
  const exhibits: Exhibit[] = [];
  const failedAttachments: FailedAttachment[] = [];

  for (const [attachmentIndex, attachment] of attachments.entries()) {
    onProgress({ stage: 'exhibits', completedStepCount: attachmentIndex, stepCount });
    const result = await createExhibitPages(services, packet, attachment, request.layout);
    if ('reason' in result) {
      failedAttachments.push({ attachment, reason: result.reason });
      continue;
    }
    const exhibitNumber = exhibits.length + 1;
    exhibits.push({ attachment, exhibitNumber, pageCount: result.pages.length });
    stampExhibitHeadings(result.pages, exhibitNumber, headingFont);
    for (const page of result.pages) packet.addPage(page);
  }

  onProgress({ stage: 'printing', completedStepCount: attachments.length, stepCount });
  const body = await printBody(services, { ...request, exhibits, failedAttachments });

  onProgress({ stage: 'saving', completedStepCount: attachments.length + 1, stepCount });
  const bodyPages = await packet.copyPages(body, body.getPageIndices());
  bodyPages.forEach((page, pageIndex) => packet.insertPage(pageIndex, page));
  stampFooters(packet.getPages(), await packet.embedFont(StandardFonts.Helvetica));
  packet.setTitle(getPacketTitle(request), { showInWindowTitleBar: true });
  packet.setLanguage('en');
  return {
    pdfBytes: await packet.save(),
    pageCount: packet.getPageCount(),
    exhibitCount: exhibits.length,
    failedAttachments,
  };
}
