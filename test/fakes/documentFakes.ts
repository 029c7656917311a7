import { PDFDocument } from '@cantoo/pdf-lib';

import type { DocumentPicker } from '../../src/services/documentPicker';
import type { DocumentViewer } from '../../src/services/documentViewer';
import type { FileStore } from '../../src/services/fileStore';
import type { IdGenerator } from '../../src/services/idGenerator';
import type { LocalDocument } from '../../src/services/localDocument';
import type { PageLayout, PdfPrinter } from '../../src/services/pdfPrinter';
import type { ShareSheet } from '../../src/services/shareSheet';

export type FakeDocumentPicker = DocumentPicker & {
  /** The file that the user picks. Undefined cancels, and an error rejects. */
  nextDocument?: { name: string; content: string | Uint8Array } | Error;
};

export function createFakeDocumentPicker(
  fileStore: FileStore,
  idGenerator: IdGenerator,
): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    pickDocument: async (_kind, maxSizeBytes) => {
      if (picker.nextDocument === undefined) return { status: 'cancelled' };
      if (picker.nextDocument instanceof Error) throw picker.nextDocument;
      const { name, content } = picker.nextDocument;
      if (content.length > maxSizeBytes) return { status: 'tooLarge', name };
      const uri = fileStore.getFileUri('temporary', idGenerator.createId());
      fileStore.writeFile(uri, content);
      return { status: 'picked', uri, name };
    },
  };
  return picker;
}

export type FakeDocumentViewer = DocumentViewer & {
  viewedDocuments: LocalDocument[];
  isViewerInstalled: boolean;
};

export function createFakeDocumentViewer(): FakeDocumentViewer {
  const viewer: FakeDocumentViewer = {
    viewedDocuments: [],
    isViewerInstalled: true,
    viewDocument: async (document) => {
      if (!viewer.isViewerInstalled) return 'noViewerInstalled';
      viewer.viewedDocuments.push(document);
      return 'opened';
    },
  };
  return viewer;
}

export type FakeShareSheet = ShareSheet & {
  /** Each shared document, with its content at the time of sharing. */
  sharedDocuments: (LocalDocument & { content: Uint8Array })[];
  isFailing: boolean;
};

export function createFakeShareSheet(fileStore: FileStore): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedDocuments: [],
    isFailing: false,
    shareDocument: async (document) => {
      if (shareSheet.isFailing) throw new Error('the share sheet did not open');
      shareSheet.sharedDocuments.push({
        ...document,
        content: await fileStore.readBytes(document.uri),
      });
    },
  };
  return shareSheet;
}

export type FakePdfPrinter = PdfPrinter & { printedHtmlDocuments: string[]; isFailing: boolean };

async function createBlankPdf({ width, height }: PageLayout): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.addPage([width, height]);
  return pdf.save();
}

/** Records the HTML and prints one blank page. */
export function createFakePdfPrinter(
  fileStore: FileStore,
  idGenerator: IdGenerator,
): FakePdfPrinter {
  const printer: FakePdfPrinter = {
    printedHtmlDocuments: [],
    isFailing: false,
    printHtml: async (html, layout) => {
      if (printer.isFailing) throw new Error('the renderer returned no file');
      printer.printedHtmlDocuments.push(html);
      const uri = fileStore.getFileUri('temporary', `${idGenerator.createId()}.pdf`);
      fileStore.writeFile(uri, await createBlankPdf(layout));
      return uri;
    },
  };
  return printer;
}
