import { MAX_LABEL_LENGTH } from '../inputLimits';
import { hasMoney, type InvoiceRow } from './readRow';

const CONNECTOR =
  '(?:and|plus|with|w/|of|for|per|including|incl\\.?|under|to|und|mit|och|med|et|avec)';
const UNFINISHED_END = new RegExp(`(?:[,&/+-]|\\b${CONNECTOR}|\\([^()]*)$`, 'i');
const CONTINUATION_START = new RegExp(
  `^(?:[(&+]|${CONNECTOR} |[\\d.]+ ?(?:m[gl]|k?g|lbs?)\\b)`,
  'i',
);
/** A description this long has probably filled its column. */
const MIN_WRAPPED_LENGTH = 22;
const LOWER_CASE_START = /^[a-zà-ÿ]/;

/** Joins each row of plain text to the item above or below it whose description it is part of. */
export function joinWrappedDescriptions(rows: InvoiceRow[]): InvoiceRow[] {
  const joinedRows: InvoiceRow[] = [];
  const hasCaseCue = !isTypedInLowerCase(rows);
  const tableIndex = rows.findIndex((row) => row.isHeader || hasMoney(row.cells));

  for (const [index, row] of rows.entries()) {
    const upperRow = joinedRows.at(-1);
    const isJoined =
      upperRow !== undefined &&
      canJoin(upperRow, row) &&
      (hasWordingCue(upperRow, row) ||
        (hasCaseCue && continuesInLowerCase(upperRow, row)) ||
        (index > tableIndex && fillsColumnInCapitals(rows[index - 1], row)));
    if (!isJoined) {
      joinedRows.push(row);
      continue;
    }

    joinedRows[joinedRows.length - 1] = {
      ...(row.cells.length > 0 ? row : upperRow),
      description: `${upperRow.description} ${row.description}`,
      sourceText: `${upperRow.sourceText} ${row.sourceText}`,
      startsWithDate: upperRow.startsWithDate,
    };
  }
  return joinedRows;
}

function isTypedInLowerCase(rows: InvoiceRow[]): boolean {
  const pricedRows = rows.filter((row) => isItem(row) && row.cells.length > 0);
  const lowerCaseRows = pricedRows.filter((row) => LOWER_CASE_START.test(row.description));
  return lowerCaseRows.length > 1 && lowerCaseRows.length === pricedRows.length;
}

function canJoin(upperRow: InvoiceRow, lowerRow: InvoiceRow): boolean {
  if (!isItem(upperRow) || !isItem(lowerRow) || lowerRow.startsWithDate) return false;
  if (upperRow.description.length + lowerRow.description.length >= MAX_LABEL_LENGTH) return false;
  // A row that ends in a plain number may be a line of its own, as in `exam 65`.
  return upperRow.cells.length === 0 || (hasMoney(upperRow.cells) && lowerRow.cells.length === 0);
}

function hasWordingCue(upperRow: InvoiceRow, lowerRow: InvoiceRow): boolean {
  return (
    UNFINISHED_END.test(upperRow.description) ||
    CONTINUATION_START.test(lowerRow.description) ||
    (upperRow.startsWithDate && upperRow.cells.length === 0 && hasMoney(lowerRow.cells))
  );
}

function continuesInLowerCase(upperRow: InvoiceRow, lowerRow: InvoiceRow): boolean {
  return LOWER_CASE_START.test(lowerRow.description) && /^[A-ZÀ-Þ]/.test(upperRow.description);
}

/** Text in capitals has no case to show that it continues, so the length of the row above decides. */
function fillsColumnInCapitals(upperRow: InvoiceRow | undefined, lowerRow: InvoiceRow): boolean {
  const upperText = upperRow?.description ?? '';
  // A row that is itself unfinished starts the description below it.
  if (lowerRow.cells.length === 0 && UNFINISHED_END.test(lowerRow.description)) return false;
  return upperText.length >= MIN_WRAPPED_LENGTH && !/[a-z]/.test(upperText + lowerRow.description);
}

function isItem(row: InvoiceRow): boolean {
  const isItemLabel = ['item', 'paymentOrItem', 'totalOrItem'].includes(row.labelKind);
  return isItemLabel && !row.isHeader && row.description !== '';
}
