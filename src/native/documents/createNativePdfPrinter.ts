import { printToFileAsync } from 'expo-print';

import type { PageLayout, PdfPrinter } from '../../services/pdfPrinter';
import { withTimeout } from '../../services/withTimeout';
import { moveToTemporaryDirectory } from '../storage/appDirectories';

/** The web view reports nothing when its process is killed, such as on low memory. */
const PRINT_TIMEOUT_MS = 90_000;

async function printHtml(html: string, layout: PageLayout): Promise<string> {
  const printJob = printToFileAsync({
    html,
    // Android takes whole points.
    width: Math.round(layout.width),
    height: Math.round(layout.height),
    margins: layout.margins,
    // Android would otherwise apply the user's font size to the PDF.
    textZoom: 100,
  });
  const { uri } = await withTimeout(printJob, PRINT_TIMEOUT_MS);
  // iOS resolves with an exception object when rendering produces no data.
  if (!uri) throw new Error('printToFileAsync resolved without a uri');
  return moveToTemporaryDirectory(uri);
}

export function createNativePdfPrinter(): PdfPrinter {
  return { printHtml };
}
