import { isNumeric, multiplyTokens, type Token } from './createToken';
import type { InvoiceRow } from './readRow';

/** Which of a row's cells hold the line's amount. */
export type AmountColumn = 'first' | 'second' | 'last' | 'beforeLast' | 'quantityTimesPrice';

export type RowAmount = {
  /** Absent when the cell is not a valid amount. */
  amountCents?: number;
  /** The number may not be money at all: `exam 65`, but also `Suite 200`. */
  isPlainNumber: boolean;
  isUncertain: boolean;
};

const MULTIPLICATION_SIGN = /^[x×@]$/i;
const PRICE_IN_TEXT = /[$£€]\d/;
const DOSE = /^0[.,]\d?[1-9]0?$/;
const POSTAL_CODE = /^\d{5}$/;
const UNIT_PRICE_SUFFIX = /^(?:ea\.?|each)$/i;

/** Returns the amount of `row`, or `undefined` when it has no number. */
export function selectAmount(row: InvoiceRow, amountColumn: AmountColumn): RowAmount | undefined {
  const { cells } = row;
  const amountCells = getAmountCells(cells);
  let cell = amountCells.at(-1);
  if (cell === undefined) return undefined;

  if (amountColumn === 'first' || amountColumn === 'second') {
    cell = cells.filter(isNumeric)[amountColumn === 'first' ? 0 : 1] ?? cell;
  }
  if (amountColumn === 'beforeLast') {
    // A statement prints 0.00 in the charge or payment column that a row does not use.
    const earlierCells = amountCells
      .slice(0, endsWithTaxRateAndTax(amountCells) ? -2 : -1)
      .reverse();
    cell = earlierCells.find(({ amountCents }) => amountCents !== 0) ?? earlierCells[0] ?? cell;
  }

  const cellIndex = cells.indexOf(cell);
  const quantityCell = cells.slice(0, cellIndex).filter(isNumeric).pop();
  const isUnitPrice =
    amountColumn === 'quantityTimesPrice' ||
    MULTIPLICATION_SIGN.test(cells[cellIndex - 1]?.text ?? '') ||
    UNIT_PRICE_SUFFIX.test(cells[cellIndex + 1]?.text ?? '');
  const isProduct = isUnitPrice && quantityCell !== undefined && !quantityCell.hasCurrency;

  return {
    amountCents: isProduct ? multiplyTokens(quantityCell, cell) : cell.amountCents,
    isPlainNumber: cell.kind === 'number' || (row.isAmountEmbedded && !cell.hasCurrency),
    isUncertain: isUnitPrice || amountColumn === 'second' || hasOtherCandidate(row, cell),
  };
}

/** Matches `280.00 20.00 56.00`, where the rate is printed without a percent sign. */
function endsWithTaxRateAndTax(cells: Token[]): boolean {
  const [net, rate, tax] = cells.slice(-3).map((cell) => cell.amountCents);
  if (net === undefined || rate === undefined || !tax) return false;
  return Math.round((net * rate) / 10_000) === tax;
}

function hasOtherCandidate(row: InvoiceRow, cell: Token): boolean {
  const isFollowedByNumber =
    !cell.hasCurrency && row.cells[row.cells.length - 1]?.kind === 'number';
  return (
    row.isAmountEmbedded ||
    cell.isAmbiguous === true ||
    (cell.kind === 'money' && isFollowedByNumber) ||
    POSTAL_CODE.test(cell.text) ||
    PRICE_IN_TEXT.test(row.description)
  );
}

/** Returns the cells that look most like money. */
function getAmountCells(cells: Token[]): Token[] {
  const moneyCells = cells.filter((cell) => cell.kind === 'money');
  // In `gabapentin 0.25 24` the number with decimals is the dose.
  const hasOnlyDoses =
    cells[cells.length - 1]?.kind === 'number' && moneyCells.every((cell) => DOSE.test(cell.text));
  if (moneyCells.length === 0 || hasOnlyDoses) return cells.filter(isNumeric);
  // An unreadable cell may have lost its currency sign, and a unit price must not replace it.
  const hasCurrency = moneyCells.some((cell) => cell.hasCurrency);
  return hasCurrency
    ? moneyCells.filter((cell) => cell.hasCurrency || cell.amountCents === undefined)
    : moneyCells;
}
