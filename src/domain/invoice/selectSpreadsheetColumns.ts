import { findSpreadsheetColumns, isHeaderText } from './columnHeader';

/**
 * Reduces a table whose tab-separated `rows` all have the header's cell count to its description
 * and amount columns. Rows above the header stay only when they hold a formatted amount.
 */
export function selectSpreadsheetColumns(rows: string[]): string[] {
  const headerIndex = rows.findIndex((row) => row.includes('\t') && isHeaderText(row));
  const headings = rows[headerIndex]?.split('\t') ?? [];
  const columns = findSpreadsheetColumns(headings);
  if (columns === undefined) return rows;

  const table = rows.slice(headerIndex + 1).map((row) => row.split('\t'));
  if (table.some((cells) => cells.length !== headings.length)) return rows;

  const tableRows = table.map((cells) => {
    // A total may have its label in any column.
    const label =
      cells[columns.descriptionIndex]?.trim() || cells.find((cell) => /[a-z]/i.test(cell));
    return `${label ?? ''}\t${cells[columns.amountIndex]}`;
  });
  return rows
    .slice(0, headerIndex)
    .filter((row) => /\d[.,]\d\d\b(?![./])/.test(row))
    .concat(tableRows);
}
