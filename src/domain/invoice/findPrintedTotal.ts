import type { InvoiceEntry } from './createEntries';
import { filterByKind, sumEntries } from './selectLines';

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
    return sumEntries(totals) === sumCents ? sumCents : totals[totals.length - 1]?.amountCents;
  }

  // After a payment or an earlier balance, the amount due is not the invoice's total.
  const hasAccountActivity = entries.some(
    ({ kind, amountCents }) =>
      (kind === 'payment' || kind === 'previousBalance') && amountCents !== 0,
  );
  const lastDue = dueAmounts[dueAmounts.length - 1];
  if (lastDue !== undefined && !hasAccountActivity) return lastDue.amountCents;

  const lastSubtotal = subtotals[subtotals.length - 1];
  const lastLine = lines[lines.length - 1];
  if (lastSubtotal === undefined || lastLine === undefined) return undefined;
  if (entries.indexOf(lastLine) > entries.indexOf(lastSubtotal)) return undefined;
  return lastSubtotal.amountCents === sumCents ? sumCents : sumEntries(subtotals);
}
