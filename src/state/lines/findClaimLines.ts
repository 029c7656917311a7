import type { InvoiceLine } from '../../domain/records/invoiceLine';
import type { Transaction } from '../transaction/transaction';

export type LineSelection = { claimId: string; lineIds: string[] };

/** Returns the selected lines in invoice order, or `undefined` when the claim lacks one of them. */
export function findClaimLines(
  transaction: Transaction,
  { claimId, lineIds }: LineSelection,
): InvoiceLine[] | undefined {
  const selectedIds = new Set(lineIds);
  const lines = transaction
    .listChildren('invoiceLines', claimId)
    .filter((line) => selectedIds.has(line.id));
  return lines.length === selectedIds.size ? lines : undefined;
}
