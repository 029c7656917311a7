import { findPrintedTotal } from './findPrintedTotal';
import { type EntryKind, type InvoiceEntry, sumEntries } from './invoiceEntry';
import type { ParsedInvoice, SkipReason } from './parsedInvoice';
import { selectLines } from './selectLines';

const SKIP_REASONS: Record<EntryKind, SkipReason> = {
  item: 'outsideTotal',
  fee: 'outsideTotal',
  note: 'information',
  tax: 'alreadyIncluded',
  taxSummary: 'alreadyIncluded',
  discount: 'alreadyIncluded',
  discountSummary: 'alreadyIncluded',
  total: 'total',
  subtotal: 'total',
  due: 'balance',
  previousBalance: 'balance',
  payment: 'payment',
  missingDescription: 'missingDescription',
  unreadableAmount: 'unreadableAmount',
};

/** Divides `entries` into lines and skipped rows. */
export function buildParsedInvoice(entries: InvoiceEntry[]): ParsedInvoice {
  const selectedEntries = selectLines(entries);
  const lineEntries = entries.filter((entry) => selectedEntries.has(entry));
  const printedTotalCents = findPrintedTotal(entries, lineEntries);
  const isConfirmed = printedTotalCents === sumEntries(lineEntries);

  const invoice: ParsedInvoice = { lines: [], skippedRows: [], printedTotalCents };
  entries.forEach((entry, rowIndex) => {
    const { kind, description, sourceText, amountCents } = entry;
    if (selectedEntries.has(entry)) {
      const isUncertain = entry.isUncertain && !isConfirmed;
      invoice.lines.push({
        rowIndex,
        description,
        billedCents: amountCents,
        sourceText,
        isUncertain,
      });
    } else {
      const billedCents = kind === 'unreadableAmount' ? undefined : amountCents;
      const reason = SKIP_REASONS[kind];
      invoice.skippedRows.push({ rowIndex, description, billedCents, sourceText, reason });
    }
  });
  return invoice;
}
