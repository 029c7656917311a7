import { isNumeric } from './createToken';
import { hasMoney, type InvoiceRow } from './readRow';

/** Consecutive rows of text, and the rows of numbers that follow them. */
type RowGroup = { labelRows: InvoiceRow[]; numberRows: InvoiceRow[] };

/** Quantity, unit price, discount, tax, net amount and total. */
const MAX_MONEY_CELLS_PER_LINE = 6;

/**
 * Gives each row that has only numbers to its description. Copied tables come either cell by cell,
 * or column by column with every description before the first amount.
 */
export function mergeCellRows(rows: InvoiceRow[]): InvoiceRow[] {
  const groups = groupRows(hasAmountsFirst(rows) ? moveAmountsDown(rows) : rows);
  return groups.flatMap(isColumnByColumn(groups) ? pairColumns : appendCells);
}

function isLoneAmount(row: InvoiceRow | undefined): boolean {
  return row?.description === '' && hasMoney(row.cells);
}

/** Whether the text starts with an amount, and every amount has a description alone below it. */
function hasAmountsFirst(rows: InvoiceRow[]): boolean {
  return (
    isLoneAmount(rows[0]) &&
    rows.every((row, index) => !isLoneAmount(row) || rows[index + 1]?.cells.length === 0)
  );
}

function moveAmountsDown(rows: InvoiceRow[]): InvoiceRow[] {
  return rows.map((row, index) => {
    if (isLoneAmount(row)) return rows[index + 1] ?? row;
    return isLoneAmount(rows[index - 1]) ? (rows[index - 1] ?? row) : row;
  });
}

function groupRows(rows: InvoiceRow[]): RowGroup[] {
  let group: RowGroup = { labelRows: [], numberRows: [] };
  const groups = [group];
  const startGroup = (): void => {
    group = { labelRows: [], numberRows: [] };
    groups.push(group);
  };

  rows.forEach((row, index) => {
    const isBeforeNumbers = rows[index + 1]?.description === '';
    if (row.description === '' || isColumnHeading(row, group, isBeforeNumbers)) {
      group.numberRows.push(row);
      return;
    }
    if (group.numberRows.length > 0) startGroup();
    group.labelRows.push(row);
    const isComplete = hasMoney(row.cells) && !(row.isAmountEmbedded && isBeforeNumbers);
    const isPreamble = (row.isHeader && row.labelKind === 'item') || row.labelKind === 'metadata';
    const isDescription = /^(?:treatment|procedure|services?)$/i.test(row.description);
    if (isComplete || (isPreamble && !(isBeforeNumbers && (isDescription || !row.isHeader)))) {
      startGroup();
    }
  });
  return groups;
}

/** Matches the `Qty` or `Amount` above a column of numbers, but not the `Total` beside one. */
function isColumnHeading(row: InvoiceRow, group: RowGroup, isBeforeNumbers: boolean): boolean {
  if (!row.isHeader || !isBeforeNumbers || group.labelRows.length < 2) return false;
  const followsQuantities =
    group.numberRows[0]?.isHeader === true && !hasMoney(group.numberRows.at(-1)?.cells ?? []);
  return (
    followsQuantities ||
    row.labelKind === 'item' ||
    row.labelKind === 'metadata' ||
    /^amount/i.test(row.description)
  );
}

function isColumnByColumn(groups: RowGroup[]): boolean {
  const sizes = groups
    .map((group) => ({ labels: group.labelRows.length, amounts: getAmountRows(group).length }))
    .filter(({ labels, amounts }) => labels > 0 && amounts > 1);
  const hasBlock = sizes.some(
    ({ labels, amounts }) => labels === amounts || (labels > 2 && amounts > 2),
  );
  return hasBlock && sizes.every(({ labels }) => labels > 1);
}

/** Returns the rows with money in the last column of `group`. */
function getAmountRows({ numberRows }: RowGroup): InvoiceRow[] {
  const headingIndex = numberRows.map((row) => row.isHeader).lastIndexOf(true);
  return numberRows.slice(headingIndex + 1).filter((row) => hasMoney(row.cells));
}

/** Pairs by position. When the counts differ, any pairing would be a guess, so none is made. */
function pairColumns(group: RowGroup): InvoiceRow[] {
  const { labelRows } = group;
  const amountRows = getAmountRows(group);
  if (amountRows.length <= 1) return appendCells(group);
  if (labelRows.length === 0 || amountRows.length % labelRows.length !== 0) {
    return labelRows.concat(amountRows);
  }
  const lastColumn = amountRows.slice(-labelRows.length);
  return labelRows.map((row, index) => mergeRows(row, lastColumn.slice(index, index + 1)));
}

function appendCells({ labelRows, numberRows }: RowGroup): InvoiceRow[] {
  const labelRow = labelRows[labelRows.length - 1];
  const cellRows = numberRows.filter((row) => row.cells.some(isNumeric));
  const moneyRowCount = cellRows.filter((row) => hasMoney(row.cells)).length;
  if (labelRow === undefined || cellRows.length === 0 || moneyRowCount > MAX_MONEY_CELLS_PER_LINE) {
    return labelRows.concat(cellRows);
  }
  return labelRows.slice(0, -1).concat(mergeRows(labelRow, cellRows));
}

function mergeRows(labelRow: InvoiceRow, cellRows: InvoiceRow[]): InvoiceRow {
  // What looked like the row's own amount is part of its description, as in `Chem 17`.
  const ownNumbers = labelRow.cells.filter((cell) => isNumeric(cell) && !cell.isCellStart);
  const ownText = ownNumbers.map((cell) => ` ${cell.text}`).join('');
  return {
    ...labelRow,
    sourceText: [labelRow, ...cellRows].map((row) => row.sourceText).join(' '),
    description: labelRow.isAmountEmbedded ? labelRow.sourceText : labelRow.description + ownText,
    cells: cellRows.flatMap((row) => row.cells),
    isAmountEmbedded: false,
    isHeader: false,
  };
}
