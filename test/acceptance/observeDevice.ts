import type { LocalDocument } from '../../src/services/localDocument';
import type { PdfPrinter } from '../../src/services/pdfPrinter';
import type { DeviceServices } from '../../src/services/services';
import {
  createFakeDocumentViewer,
  createFakeShareSheet,
  type FakeDocumentViewer,
  type FakeShareSheet,
} from '../fakes/documentFakes';
import { readStampedTexts } from '../readStampedTexts';

/** What the app did outside its own screens. It is serializable as JSON. */
export type DeviceState = {
  attachmentFileNames: string[];
  printedHtmlDocuments: string[];
  viewedDocuments: LocalDocument[];
  sharedPdfs: (LocalDocument & { stampedTextsByPage: string[][] })[];
};

export type DeviceObserver = {
  /** These replace the app's services of the same names. */
  services: {
    pdfPrinter: PdfPrinter;
    documentViewer: FakeDocumentViewer;
    shareSheet: FakeShareSheet;
  };
  readDeviceState: () => Promise<DeviceState>;
};

/** Records what is passed to `pdfPrinter`, and stands in for the viewer and the share sheet. */
export function observeDevice({
  fileStore,
  pdfPrinter,
}: Pick<DeviceServices, 'fileStore' | 'pdfPrinter'>): DeviceObserver {
  const documentViewer = createFakeDocumentViewer();
  const shareSheet = createFakeShareSheet(fileStore);
  const printedHtmlDocuments: string[] = [];
  let pendingShare = Promise.resolve();

  async function readDeviceState(): Promise<DeviceState> {
    // The share sheet reads its file asynchronously, and Detox does not wait for that.
    await pendingShare;
    const sharedPdfs = shareSheet.sharedDocuments.map(async ({ content, ...document }) => ({
      ...document,
      stampedTextsByPage: await readStampedTexts(content),
    }));
    return {
      attachmentFileNames: fileStore.listFileNames('attachments'),
      printedHtmlDocuments,
      viewedDocuments: documentViewer.viewedDocuments,
      sharedPdfs: await Promise.all(sharedPdfs),
    };
  }

  return {
    services: {
      documentViewer,
      shareSheet: {
        ...shareSheet,
        shareDocument: (document) => {
          pendingShare = shareSheet.shareDocument(document);
          return pendingShare;
        },
      },
      pdfPrinter: {
        printHtml: (html, layout) => {
          printedHtmlDocuments.push(html);
          return pdfPrinter.printHtml(html, layout);
        },
      },
    },
    readDeviceState,
  };
}
