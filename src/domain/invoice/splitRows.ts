import { normalizeTypography } from '../text/normalizeTypography';
import { isHeaderText } from './columnHeader';

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
/** A comma that is neither punctuation nor part of a number. */
const CSV_COMMA = /[^\d\s],\S|\d,[^\d\s-]/;
const QUOTED_CELL_OR_COMMA = /"[^"]*"|,/g;
/** Table borders, semicolons, quotes around cells and dot leaders. */
const CELL_SEPARATOR = /",?|[|;\u2026\u2500-\u257f]|\.{3,}|_{2,}|-{3,}|={2,}/g;
/** The quote marks of an email reply, and list bullets. */
const ROW_PREFIX = /^(?:[>\s]|[-*•·◦▪] )+/;
const MARKDOWN_EMPHASIS = /\*\*/g;
/** An amount that ends an item in running text: `65, ` or `58.00 ` before a word. */
const INLINE_ITEM_END = /(\d[,;]|\d[.,]\d\d|[$£€]\d{1,7}) {1,3}(?:and {1,3})?(?=[a-z][a-z-]{2})/gi;
const INLINE_NON_BOUNDARY =
  /^(?:each|per|for|was|were|mls?|lbs?|mcg|tab(?:let)?s?|cap(?:sule)?s?|units?|doses?|[a-z]{3}\s*$)\b/i;

/** Splits pasted `text` into its non-blank rows, with a tab for every kind of cell separator. */
export function splitRows(text: string): string[] {
  let rows = normalizeTypography(text).split(LINE_BREAK).filter(hasContent);
  if (rows.length === 1) rows = rows.flatMap(splitInlineItems);

  if (isCsv(rows)) rows = rows.map(replaceCsvCommas);

  return rows
    .map((row) =>
      row
        .replace(MARKDOWN_EMPHASIS, '')
        .replace(CELL_SEPARATOR, '\t')
        .replace(ROW_PREFIX, '')
        .trim(),
    )
    .filter(hasContent);
}

function hasContent(row: string): boolean {
  return /[^\s*=#~+:-]/.test(row);
}

function isCsv(rows: string[]): boolean {
  const csvRows = rows.filter((row) => CSV_COMMA.test(row));
  return csvRows.length * 2 > rows.length || csvRows.some(isHeaderText);
}

function replaceCsvCommas(row: string): string {
  return row.replace(QUOTED_CELL_OR_COMMA, (match) => (match === ',' ? '\t' : match));
}

/** Splits `exam 65, x-ray 240`, and an invoice whose line breaks were lost in copying. */
function splitInlineItems(row: string): string[] {
  return row
    .replace(INLINE_ITEM_END, (match: string, amountEnd: string, offset: number) => {
      const nextText = row.slice(offset + match.length, offset + match.length + 12);
      return INLINE_NON_BOUNDARY.test(nextText) ? match : `${amountEnd}\n`;
    })
    .split('\n');
}
