import { decodePDFRawStream, PDFDocument, type PDFPage, PDFRawStream } from '@cantoo/pdf-lib';
import { Buffer } from 'buffer';

function readPageTexts(page: PDFPage): string[] {
  const contentRefs = page.node.normalizedEntries().Contents?.asArray() ?? [];
  return contentRefs.flatMap((ref) => {
    const stream = page.doc.context.lookup(ref);
    if (!(stream instanceof PDFRawStream)) return [];
    const operators = Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
    return [...operators.matchAll(/<([0-9A-F]+)> Tj/g)].map(([, hexText = '']) =>
      Buffer.from(hexText, 'hex').toString('latin1'),
    );
  });
}

/** Returns, for each page, the texts that pdf-lib drew on it with a standard font. */
export async function readStampedTexts(pdfBytes: Uint8Array): Promise<string[][]> {
  return (await PDFDocument.load(pdfBytes)).getPages().map(readPageTexts);
}
