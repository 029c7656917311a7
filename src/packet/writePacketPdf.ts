import { PDFDocument, type PDFPage, StandardFonts } from '@cantoo/pdf-lib';

import type { Attachment } from '../domain/evidence/evidenceAttachments';
import type { AttachmentFailureReason, Exhibit, FailedAttachment } from '../domain/packet/exhibit';
import { listIncludedAttachments } from '../domain/packet/packetOptions';
import type { FileWriter } from '../services/fileStore';
import type { PageLayout } from '../services/pdfPrinter';
import type { DeviceServices } from '../services/services';
import { getPacketTitle } from './getPacketTitle';
import { renderPacketHtml } from './html/renderPacketHtml';
import type { PacketContent, PacketRequest } from './packetContent';
import { createImagePage } from './pdf/createImagePage';
import { createPdfFileWriter } from './pdf/createPdfFileWriter';
import { createPdfPages, UnusablePdfError } from './pdf/createPdfPages';
import { stampExhibitHeadings, stampFooters } from './pdf/stampPages';

type PacketServices = Pick<DeviceServices, 'fileStore' | 'logger' | 'pdfPrinter'>;

export type PacketSummary = {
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
    if (attachment.kind === 'pdf') return { pages: await createPdfPages(packet, bytes, layout) };
    return { pages: [await createImagePage(packet, bytes, layout)] };
  } catch (error) {
    logger.logError('packet.attachmentFailed', error);
    return { reason: error instanceof UnusablePdfError ? error.reason : 'unreadable' };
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
 * Writes the packet: the printed HTML, then the exhibits. Exhibits are read first, because the
 * HTML lists their numbers and names the attachments that failed. Rejects when printing, writing
 * or `reportProgress` fails.
 *
 * This module evaluates pdf-lib, so it is loaded with `import()`.
 */
export async function writePacketPdf(
  services: PacketServices,
  request: PacketRequest,
  fileWriter: FileWriter,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<PacketSummary> {
  const attachments = listIncludedAttachments(request.evidenceItems, request.options);
  const stepCount = attachments.length + 2;
  const packet = await PDFDocument.create({ updateMetadata: false });
  const pdfWriter = createPdfFileWriter(packet, fileWriter);
  const headingFont = await packet.embedFont(StandardFonts.HelveticaBold);
  const exhibits: Exhibit[] = [];
  const failedAttachments: FailedAttachment[] = [];

  for (const [attachmentIndex, attachment] of attachments.entries()) {
    await reportProgress((attachmentIndex + 1) / stepCount);
    const result = await createExhibitPages(services, packet, attachment, request.layout);
    if ('reason' in result) {
      failedAttachments.push({ attachment, reason: result.reason });
      continue;
    }
    const exhibitNumber = exhibits.length + 1;
    exhibits.push({ attachment, exhibitNumber, pageCount: result.pages.length });
    stampExhibitHeadings(result.pages, exhibitNumber, headingFont);
    for (const page of result.pages) packet.addPage(page);
    await pdfWriter.writeStreams();
  }

  await reportProgress((stepCount - 1) / stepCount);
  const body = await printBody(services, { ...request, exhibits, failedAttachments });

  await reportProgress(1);
  const bodyPages = await packet.copyPages(body, body.getPageIndices());
  bodyPages.forEach((page, pageIndex) => packet.insertPage(pageIndex, page));
  const pages = packet.getPages();
  stampFooters(pages, await packet.embedFont(StandardFonts.Helvetica));
  packet.setTitle(getPacketTitle(request), { showInWindowTitleBar: true });
  packet.setLanguage('en');
  await pdfWriter.finishFile();
  return { pageCount: pages.length, exhibitCount: exhibits.length, failedAttachments };
}
