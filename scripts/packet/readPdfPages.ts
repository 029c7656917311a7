import { execFileSync } from 'node:child_process';

/** Coordinates are in points, from the top left corner of the page. */
export type PdfWord = { text: string; left: number; top: number; right: number; bottom: number };

export type PdfPage = { width: number; height: number; text: string; words: PdfWord[] };

const WORD_PATTERN = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g;

function runPdftotext(option: string, pdfPath: string): string {
  return execFileSync('pdftotext', [option, pdfPath, '-'], {
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
}

/** Reads the PDF back with `pdftotext`. Each run of white space in `text` becomes one space. */
export function readPdfPages(pdfPath: string): PdfPage[] {
  const pageTexts = runPdftotext('-layout', pdfPath).split('\f');
  const pageMatches = runPdftotext('-bbox', pdfPath).matchAll(
    /<page width="(.+?)" height="(.+?)">(.*?)<\/page>/gs,
  );
  return [...pageMatches].map(([, width, height, body = ''], pageIndex) => ({
    width: Number(width),
    height: Number(height),
    text: (pageTexts[pageIndex] ?? '').replace(/\s+/g, ' '),
    words: [...body.matchAll(WORD_PATTERN)].map(([, left, top, right, bottom, text = '']) => ({
      text,
      left: Number(left),
      top: Number(top),
      right: Number(right),
      bottom: Number(bottom),
    })),
  }));
}
