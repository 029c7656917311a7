import { normalizeTypography } from '../text/normalizeTypography';
import { isHeaderText } from './columnHeader';
import { normalizeTypedList } from './normalizeTypedList';
import { selectSpreadsheetColumns } from './selectSpreadsheetColumns';

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
/** A comma that is neither punctuation nor part of a number. */
const CSV_COMMA = /[^\d\s],\S|\d,[^\d\s-]/;
const QUOTED_CELL_OR_COMMA = /"[^"]*"|,/g;
/** Table borders, semicolons, quotes around cells and dot leaders. */
const CELL_SEPARATOR = /",?|[|;\u2026\u2500-\u257f]|\.{3,}|_{2,}|-{3,}|={2,}/g;
/** The quote marks of an email reply, and list bullets. */
const ROW_PREFIX = /^(?:[>\s]|[-*•·◦▪] )+/;
const TEN_WORDS = /^\s*(?:\S+\s+){9}\S/;
const MARKDOWN_EMPHASIS = /\*\*/g;
/** The field names of web pages, which put each cell of an item on a row of its own. */
const FIELD_NAME = /^(?:(?:quantity|(?:unit +)?price) *:|sku *:? *\S+)/i;

/** Splits pasted `text` into its non-blank rows, with a tab for every kind of cell separator. */
export function splitRows(text: string): string[] {
  let rows = normalizeTypography(text).split(LINE_BREAK).filter(hasContent);
  rows = normalizeTypedList(removeParagraphs(rows));
  if (isCsv(rows)) rows = rows.map(replaceCsvCommas);

  rows = rows.map((row) => row.replace(MARKDOWN_EMPHASIS, '').replace(CELL_SEPARATOR, '\t'));

  return selectSpreadsheetColumns(rows.filter(hasContent))
    .map((row) => row.replace(ROW_PREFIX, '').replace(FIELD_NAME, '').trim())
    .filter(hasContent);
}

function hasContent(row: string): boolean {
  return /[^\s*=#~+:`-]/.test(row);
}

/** Drops each sentence between two others, so that pages of legal text are not tokenized. */
function removeParagraphs(rows: string[]): string[] {
  const isSentence = rows.map((row) => !/\d/.test(row) && TEN_WORDS.test(row));
  return rows.filter(
    (_row, index) => !(isSentence[index - 1] && isSentence[index] && isSentence[index + 1]),
  );
}

function isCsv(rows: string[]): boolean {
  const csvRows = rows.filter((row) => CSV_COMMA.test(row));
  return (
    csvRows.length * 2 > rows.length || rows.some((row) => row.includes(',') && isHeaderText(row))
  );
}

function replaceCsvCommas(row: string): string {
  return row.replace(QUOTED_CELL_OR_COMMA, (match) => (match === ',' ? '\t' : match));
}
