import { MAX_LABEL_LENGTH } from '../inputLimits';
import { hasMoney, type InvoiceRow } from './readRow';

const CONNECTOR = '(?:and|with|w/|of|for|per|including|incl\\.?|under|to|und|mit|och|med|et|avec)';
const UNFINISHED_END = new RegExp(`(?:[,&/+-]|\\b${CONNECTOR}|\\([^()]*)$`, 'i');
const CONTINUATION_START = new RegExp(
  `^(?:[(&+]|${CONNECTOR} |[\\d.]+ ?(?:m[gl]|k?g|lbs?)\\b)`,
  'i',
);

/** Joins each row of plain text to the item above or below it whose description it is part of. */
export function joinWrappedDescriptions(rows: InvoiceRow[]): InvoiceRow[] {
  const joinedRows: InvoiceRow[] = [];
  for (const row of rows) {
    const upperRow = joinedRows[joinedRows.length - 1];
    if (upperRow === undefined || !isContinuation(upperRow, row)) {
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

function isContinuation(upperRow: InvoiceRow, lowerRow: InvoiceRow): boolean {
  if (!isItem(upperRow) || !isItem(lowerRow) || lowerRow.startsWithDate) return false;
  if (upperRow.description.length + lowerRow.description.length >= MAX_LABEL_LENGTH) return false;
  // A row that ends in a plain number may be a line of its own, as in `exam 65`.
  if (upperRow.cells.length > 0 && lowerRow.cells.length > 0) return false;

  const startsInLowerCase =
    /^[a-zà-ÿ]/.test(lowerRow.description) && /^[A-ZÀ-Þ]/.test(upperRow.description);
  return (
    startsInLowerCase ||
    UNFINISHED_END.test(upperRow.description) ||
    CONTINUATION_START.test(lowerRow.description) ||
    (upperRow.startsWithDate && upperRow.cells.length === 0 && hasMoney(lowerRow.cells))
  );
}

function isItem(row: InvoiceRow): boolean {
  const isItemLabel = ['item', 'paymentOrItem', 'totalOrItem'].includes(row.labelKind);
  return isItemLabel && !row.isHeader && row.description !== '';
}
