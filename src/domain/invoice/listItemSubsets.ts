import type { InvoiceEntry } from './invoiceEntry';

const MAX_SECTION_LENGTH = 20;

/**
 * Lists the parts of `items` that an invoice may have charged: without the category headings that
 * carry a sum, or without the declined treatments and summaries that follow the charges.
 */
export function listItemSubsets(items: InvoiceEntry[]): InvoiceEntry[][] {
  const subsets = [removeCategoryHeadings(items)];
  for (let count = 1; count <= MAX_SECTION_LENGTH && count < items.length; count++) {
    subsets.push(items.slice(0, -count));
  }
  return subsets;
}

/** Returns `items` itself unless they consist of headings, each followed by items of its sum. */
function removeCategoryHeadings(items: InvoiceEntry[]): InvoiceEntry[] {
  const charges: InvoiceEntry[] = [];
  let remainingCents = 0;
  for (const item of items) {
    if (remainingCents === 0 && item.amountCents !== 0) {
      remainingCents = item.amountCents;
    } else {
      remainingCents -= item.amountCents;
      charges.push(item);
    }
  }
  return remainingCents === 0 ? charges : items;
}
