import { MAX_LABEL_LENGTH } from '../inputLimits';
import type { LabelKind } from './classifyLabel';
import type { EntryKind, InvoiceEntry } from './invoiceEntry';
import { hasMoney, type InvoiceRow } from './readRow';
import { type AmountColumn, type RowAmount, selectAmount } from './selectAmount';

export type AmountRules = { amountColumn: AmountColumn; arePlainNumbersAmounts: boolean };

/** A street, or a city with its postal code. */
const POSTAL_ADDRESS =
  /\b(?:street|st|road|rd|avenue|ave|blvd|lane|drive|highway|hwy)\.?,|\b(?:suite|box) \d|, [a-z ]{2,24} \d{5}$/i;
const SUMMARY_KINDS: LabelKind[] = ['total', 'subtotal', 'due', 'previousBalance'];

export function createEntries(rows: InvoiceRow[], rules: AmountRules): InvoiceEntry[] {
  const entries: InvoiceEntry[] = [];
  let invoiceSumCents = 0;
  let sectionSumCents = 0;
  let lineCount = 0;
  const isMostlyMoney = rows.filter((row) => hasMoney(row.cells)).length * 2 > rows.length;

  for (const row of rows) {
    const amount = selectAmount(row, getAmountColumn(row, rules)) ?? findLooseAmount(row, rules);
    if (amount === undefined) continue;
    const isIdentifier =
      row.labelKind === 'metadata' || row.description === '' || POSTAL_ADDRESS.test(row.sourceText);
    if (amount.isPlainNumber && isIdentifier) continue;

    let kind = getEntryKind(row, amount, rules, [invoiceSumCents, sectionSumCents]);
    const printedCents = amount.amountCents ?? 0;
    // A total under an unknown name repeats the sum above it. A round price may do so by chance.
    const isRepeatedSum = kind === 'item' && lineCount > 1 && printedCents === invoiceSumCents;
    if (isRepeatedSum && printedCents % 100 !== 0) kind = 'subtotal';
    const isDiscount = kind === 'discount' || kind === 'discountSummary';
    const amountCents = isDiscount ? 0 - Math.abs(printedCents) : printedCents;
    entries.push({
      kind,
      description: row.description.slice(0, MAX_LABEL_LENGTH).trim(),
      sourceText: row.sourceText.replace(/\s+/g, ' '),
      amountCents,
      isUncertain: amount.isUncertain || isRepeatedSum || (amount.isPlainNumber && isMostlyMoney),
    });

    if (kind === 'subtotal' || kind === 'total') sectionSumCents = 0;
    if (kind === 'item' || kind === 'fee' || kind === 'tax' || kind === 'discount') {
      if (amountCents !== 0) lineCount++;
      invoiceSumCents += amountCents;
      sectionSumCents += amountCents;
    }
  }
  return entries;
}

/** A total has no quantity, tax or balance column after its amount, but has those of an insurer. */
function getAmountColumn(row: InvoiceRow, { amountColumn }: AmountRules): AmountColumn {
  if (!SUMMARY_KINDS.includes(row.labelKind)) return amountColumn;
  return amountColumn === 'first' || amountColumn === 'second' ? 'first' : 'last';
}

/** In a typed list, a row with a number somewhere in it must reach the review, even without an amount. */
function findLooseAmount(row: InvoiceRow, rules: AmountRules): RowAmount | undefined {
  const mayHaveAmount =
    rules.arePlainNumbersAmounts && row.hasLooseNumber && row.labelKind === 'item';
  return mayHaveAmount ? { isPlainNumber: true, isUncertain: true } : undefined;
}

function getEntryKind(
  row: InvoiceRow,
  { amountCents, isPlainNumber }: RowAmount,
  rules: AmountRules,
  runningSumsCents: number[],
): EntryKind {
  const isTotal = row.labelKind === 'total';
  if (isPlainNumber && !rules.arePlainNumbersAmounts && !isTotal) return 'note';
  if (amountCents === undefined) return 'unreadableAmount';
  if (row.description === '') return 'missingDescription';

  switch (row.labelKind) {
    case 'metadata':
      return 'note';
    case 'totalOrItem':
      return amountCents !== 0 && runningSumsCents.includes(amountCents) ? 'subtotal' : 'item';
    case 'paymentOrItem':
      return amountCents < 0 ? 'payment' : 'item';
    default:
      return row.labelKind;
  }
}
