import { filterByKind, type InvoiceEntry, sumEntries } from './invoiceEntry';

/** Lists the totals, and the amounts due that no payment or earlier balance has changed yet. */
export function listPrintedTotals(entries: InvoiceEntry[]): InvoiceEntry[] {
  let hasAccountActivity = false;
  const totals: InvoiceEntry[] = [];
  for (const entry of entries.filter(({ amountCents }) => amountCents !== 0)) {
    if (entry.kind === 'payment' || entry.kind === 'previousBalance') hasAccountActivity = true;
    if (entry.kind === 'total' || (entry.kind === 'due' && !hasAccountActivity)) totals.push(entry);
  }
  return totals;
}

/** Returns the printed amount that the sum of `lines` should equal, if the invoice has one. */
export function findPrintedTotal(
  entries: InvoiceEntry[],
  lines: InvoiceEntry[],
): number | undefined {
  const totals = filterByKind(entries, 'total');
  const subtotals = filterByKind(entries, 'subtotal');
  const dueAmounts = filterByKind(entries, 'due').filter((entry) => entry.amountCents !== 0);
  const sumCents = sumEntries(lines);

  // Several totals are the same one repeated, the totals before and after tax, or one per invoice.
  if (totals.concat(dueAmounts).some((entry) => entry.amountCents === sumCents)) return sumCents;
  if (totals.length > 0) {
    return sumEntries(totals) === sumCents ? sumCents : totals.at(-1)?.amountCents;
  }

  const lastDue = listPrintedTotals(entries).at(-1);
  if (lastDue !== undefined) return lastDue.amountCents;

  const lastSubtotal = subtotals.at(-1);
  const lastLine = lines.at(-1);
  if (lastSubtotal === undefined || lastLine === undefined) return undefined;
  if (entries.indexOf(lastLine) > entries.indexOf(lastSubtotal)) return undefined;
  return lastSubtotal.amountCents === sumCents ? sumCents : sumEntries(subtotals);
}
