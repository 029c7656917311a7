import type { DecimalSeparator } from '../format/deviceLocale';
import { MAX_LINES_PER_CLAIM, MAX_PASTED_TEXT_LENGTH } from '../inputLimits';
import { sumBilledCents } from '../lines/sumBilledCents';
import { buildParsedInvoice } from './buildParsedInvoice';
import { type ColumnLayout, detectColumnLayout } from './columnHeader';
import { type AmountRules, createEntries } from './createEntries';
import { exceedsRowLimits } from './exceedsRowLimits';
import type { SpaceGrouping } from './joinAmountWords';
import type { ParsedInvoice } from './parsedInvoice';
import { hasMoney, type InvoiceRow } from './readRow';
import { type NumberFormat, readRows } from './readRows';
import type { AmountColumn } from './selectAmount';
import { splitRows } from './splitRows';
import { splitSummaryTables } from './splitSummaryTables';

const POINT_DECIMALS = /\d\.\d\d(?![\d.])/g;
const COMMA_DECIMALS = /\d,\d\d(?![\d,])/g;
const SPACED_DIGIT_GROUPS = /\d {1,2}\d{3}(?!\d)/;
const PUNCTUATED_DIGIT_GROUPS = /\d[.,']\d{3}[.,]\d\d/;

/**
 * Turns pasted invoice text into lines. Where the layout allows several interpretations, the first
 * whose lines add up to the printed total is returned, and otherwise the most likely one.
 * `decimalSeparator` is the device's, and applies when no amount in `text` has decimals.
 */
export function parseInvoiceText(text: string, decimalSeparator: DecimalSeparator): ParsedInvoice {
  if (text.length > MAX_PASTED_TEXT_LENGTH) {
    return { lines: [], skippedRows: [], errorCode: 'tooLong' };
  }
  if (exceedsRowLimits(text)) return { lines: [], skippedRows: [], errorCode: 'tooManyRows' };

  const rowTexts = splitSummaryTables(splitRows(text));
  const layout = detectColumnLayout(rowTexts);
  let mostLikelyInvoice: ParsedInvoice | undefined;

  for (const numberFormat of listNumberFormats(rowTexts.join('\n'), layout, decimalSeparator)) {
    const rows = readRows(rowTexts, layout, numberFormat);
    for (const amountRules of listAmountRules(rows, layout)) {
      const invoice = buildParsedInvoice(createEntries(rows, amountRules));
      if (matchesPrintedTotal(invoice)) return invoice;
      mostLikelyInvoice ??= invoice;
      if (!hasCheckableAlternatives(mostLikelyInvoice)) return mostLikelyInvoice;
    }
  }
  return mostLikelyInvoice ?? { lines: [], skippedRows: [] };
}

/** Only a total can confirm another interpretation, and an oversized invoice fits no claim anyway. */
function hasCheckableAlternatives(invoice: ParsedInvoice): boolean {
  const { lines, skippedRows, printedTotalCents } = invoice;
  const mayHaveTotal =
    printedTotalCents !== undefined || skippedRows.some((row) => row.reason === 'unreadableAmount');
  return mayHaveTotal && lines.length <= MAX_LINES_PER_CLAIM;
}

function matchesPrintedTotal({ lines, printedTotalCents }: ParsedInvoice): boolean {
  return sumBilledCents(lines) === printedTotalCents;
}

/** Lists the possible number formats of `text`, the most likely first. */
function listNumberFormats(
  text: string,
  layout: ColumnLayout,
  deviceSeparator: DecimalSeparator,
): NumberFormat[] {
  return listDecimalSeparators(text, deviceSeparator).flatMap((decimalSeparator) =>
    listSpaceGroupings(text, layout, decimalSeparator).map((spaceGrouping) => ({
      decimalSeparator,
      spaceGrouping,
    })),
  );
}

function listDecimalSeparators(
  text: string,
  deviceSeparator: DecimalSeparator,
): DecimalSeparator[] {
  const pointCount = text.match(POINT_DECIMALS)?.length ?? 0;
  const commaCount = text.match(COMMA_DECIMALS)?.length ?? 0;
  if (pointCount !== commaCount) return [pointCount > commaCount ? '.' : ','];
  return deviceSeparator === '.' ? ['.', ','] : [',', '.'];
}

function listSpaceGroupings(
  text: string,
  layout: ColumnLayout,
  decimalSeparator: DecimalSeparator,
): SpaceGrouping[] {
  if (!SPACED_DIGIT_GROUPS.test(text) || PUNCTUATED_DIGIT_GROUPS.test(text)) return ['never'];
  if (decimalSeparator === '.') return ['inCell', 'afterQuantity', 'always', 'never'];
  if (layout.quantityPosition === 'afterDescription') return ['afterQuantity', 'always', 'never'];
  return ['always', 'afterQuantity', 'never'];
}

/** Lists the possible ways to find each row's amount, the most likely first. */
function listAmountRules(rows: InvoiceRow[], layout: ColumnLayout): AmountRules[] {
  let amountColumns: AmountColumn[] = ['last', 'beforeLast', 'quantityTimesPrice'];
  if (layout.hasColumnAfterAmount) amountColumns = ['beforeLast', 'last'];
  if (layout.hasUnitPriceOnly) amountColumns = ['quantityTimesPrice', 'last'];
  if (layout.amountPosition !== undefined) amountColumns.unshift(layout.amountPosition);

  // A printed invoice formats its amounts, so its plain numbers are addresses and identifiers.
  const isSpreadsheet = rows.every((row) => row.sourceText.includes('\t'));
  const isPrinted =
    !isSpreadsheet && (layout.hasHeader || rows.some((row) => row.labelKind === 'metadata'));
  const hasFormattedItem = rows.some(
    (row) => row.labelKind === 'item' && !row.isAmountEmbedded && hasMoney(row.cells),
  );
  const plainNumberOptions = isPrinted && hasFormattedItem ? [false, true] : [true, false];

  return plainNumberOptions.flatMap((arePlainNumbersAmounts) =>
    amountColumns.map((amountColumn) => ({ amountColumn, arePlainNumbersAmounts })),
  );
}
