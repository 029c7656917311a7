import type { DocumentPicker } from '../../src/services/documentPicker';
import type { DocumentViewer } from '../../src/services/documentViewer';
import type { FileStore } from '../../src/services/fileStore';
import type { LocalDocument } from '../../src/services/localDocument';
import type { PdfPrinter } from '../../src/services/pdfPrinter';
import type { ShareSheet } from '../../src/services/shareSheet';
import { createObjectUrl } from './browserStorage';

export async function saveTemporaryFile(
  fileStore: FileStore,
  content: Blob,
  extension: string,
): Promise<string> {
  const uri = fileStore.getFileUri('temporary', `${crypto.randomUUID()}.${extension}`);
  fileStore.writeFile(uri, new Uint8Array(await content.arrayBuffer()));
  return uri;
}

/** Resolves to undefined when the user cancels the browser's file dialog. */
function chooseFile(acceptedTypes: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: acceptedTypes,
  });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function getDocumentUrl(
  fileStore: FileStore,
  { uri, mimeType }: LocalDocument,
): Promise<string> {
  return createObjectUrl(await fileStore.readBytes(uri), mimeType);
}

export function createBrowserDocumentPicker(fileStore: FileStore): DocumentPicker {
  return {
    pickDocument: async (kind, maxSizeBytes) => {
      const file = await chooseFile(kind === 'pdf' ? '.pdf' : '.json,.zip');
      if (file === undefined) return { status: 'cancelled' };
      if (file.size > maxSizeBytes) return { status: 'tooLarge', name: file.name };
      return {
        status: 'picked',
        name: file.name,
        uri: await saveTemporaryFile(fileStore, file, 'bin'),
      };
    },
  };
}

/** Opens the document in a new tab. */
export function createBrowserDocumentViewer(fileStore: FileStore): DocumentViewer {
  return {
    viewDocument: async (localDocument) => {
      window.open(await getDocumentUrl(fileStore, localDocument));
      return 'opened';
    },
  };
}

/** Downloads the document. */
export function createBrowserShareSheet(fileStore: FileStore): ShareSheet {
  return {
    shareDocument: async (localDocument) => {
      const href = await getDocumentUrl(fileStore, localDocument);
      Object.assign(document.createElement('a'), {
        href,
        download: localDocument.uri.split('/').at(-1),
      }).click();
    },
  };
}

export function createServerPdfPrinter(fileStore: FileStore): PdfPrinter {
  return {
    printHtml: async (html) => {
      const response = await fetch('/print', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(html),
      });
      if (!response.ok) throw new Error(`POST /print returned status ${response.status}`);
      return saveTemporaryFile(fileStore, await response.blob(), 'pdf');
    },
  };
}
