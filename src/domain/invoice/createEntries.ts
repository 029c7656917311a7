import { MAX_LABEL_LENGTH } from '../inputLimits';
import type { LabelKind } from './classifyLabel';
import type { InvoiceRow } from './readRow';
import { type AmountColumn, type RowAmount, selectAmount } from './selectAmount';

export type EntryKind =
  | Exclude<LabelKind, 'totalOrItem' | 'paymentOrItem' | 'metadata'>
  | 'missingDescription'
  | 'unreadableAmount';

/** A row with an amount, and what that amount is. */
export type InvoiceEntry = {
  kind: EntryKind;
  description: string;
  sourceText: string;
  /** Negative for a discount, however it was printed. 0 for `unreadableAmount`. */
  amountCents: number;
  isUncertain: boolean;
};

export type AmountRules = { amountColumn: AmountColumn; arePlainNumbersAmounts: boolean };

/** A street, or a city with its postal code. */
const ADDRESS =
  /\b(?:street|st|road|rd|avenue|ave|blvd|lane|drive|highway|hwy)\.?,|\b(?:suite|box) \d|, [a-z ]{2,24} \d{5}$/i;
const SUMMARY_KINDS: LabelKind[] = ['total', 'subtotal', 'due', 'previousBalance'];

export function createEntries(rows: InvoiceRow[], rules: AmountRules): InvoiceEntry[] {
  const entries: InvoiceEntry[] = [];
  let invoiceSumCents = 0;
  let sectionSumCents = 0;

  for (const row of rows) {
    const isSummary = SUMMARY_KINDS.includes(row.labelKind);
    const amount = selectAmount(row, isSummary ? 'last' : rules.amountColumn);
    if (amount === undefined) continue;
    const isIdentifier =
      row.labelKind === 'metadata' || row.description === '' || ADDRESS.test(row.sourceText);
    if (amount.isPlainNumber && isIdentifier) continue;

    const kind = getEntryKind(row, amount, rules, [invoiceSumCents, sectionSumCents]);
    const printedCents = amount.amountCents ?? 0;
    const isDiscount = kind === 'discount' || kind === 'discountSummary';
    const amountCents = isDiscount ? 0 - Math.abs(printedCents) : printedCents;
    entries.push({
      kind,
      description: row.description.slice(0, MAX_LABEL_LENGTH).trim(),
      sourceText: row.sourceText.replace(/\s+/g, ' '),
      amountCents,
      isUncertain: amount.isUncertain,
    });

    if (kind === 'subtotal' || kind === 'total') sectionSumCents = 0;
    if (kind === 'item' || kind === 'fee' || kind === 'tax' || kind === 'discount') {
      invoiceSumCents += amountCents;
      sectionSumCents += amountCents;
    }
  }
  return entries;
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
