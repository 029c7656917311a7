import { isDiscountLine } from '../reconciliation/lineTotals';
import type { InvoiceLine } from '../records/invoiceLine';

export function listPendingLines(lines: readonly InvoiceLine[]): InvoiceLine[] {
  return lines.filter((line) => !isDiscountLine(line) && line.decision === 'pending');
}
