import { LINE_DECISION_LABELS } from '../format/labels';
import { isDiscountLine } from '../reconciliation/lineTotals';
import type { InvoiceLine } from '../records/invoiceLine';

/** An allowed total on the claim replaces the decisions, so a pending line is not awaiting one. */
export function getDecisionLabel(line: InvoiceLine, hasAllowedTotalOverride: boolean): string {
  if (isDiscountLine(line)) return 'Discount';
  if (line.decision === 'pending' && hasAllowedTotalOverride) return 'Not itemized';
  return LINE_DECISION_LABELS[line.decision];
}
