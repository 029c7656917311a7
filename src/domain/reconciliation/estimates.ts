import type { InvoiceLine } from '../records/invoiceLine';
import { calculatePayout, type Payout } from './calculatePayout';
import { getAllowedCents, sumLines } from './lineTotals';
import type { Reconciliation } from './reconciliation';

/** The same claim calculated with more of its lines covered. */
export type Estimate = Payout & {
  lineCount: number;
  /** How much `expectedCents` exceeds the claim's current expected amount. */
  additionalCents: number;
};

function estimateWithCovered(
  reconciliation: Reconciliation,
  lineCount: number,
  addedChargeCents: number,
): Estimate | undefined {
  if (lineCount === 0) return undefined;
  const { claim, lineTotals, expectedCents } = reconciliation;
  const payout = calculatePayout({
    ...reconciliation,
    allowedCents: getAllowedCents(lineTotals, claim.allowedTotalOverrideCents, addedChargeCents),
  });
  return { ...payout, lineCount, additionalCents: payout.expectedCents - expectedCents };
}

/** Returns undefined when no line is pending, or when an allowed total replaces the decisions. */
export function estimatePendingCovered(reconciliation: Reconciliation): Estimate | undefined {
  if (reconciliation.claim.allowedTotalOverrideCents !== undefined) return undefined;
  const { pendingLineCount, pendingChargeCents } = reconciliation.lineTotals;
  return estimateWithCovered(reconciliation, pendingLineCount, pendingChargeCents);
}

/** Returns undefined when no line is disputed. */
export function estimateDisputedCovered(reconciliation: Reconciliation): Estimate | undefined {
  const { disputedLineCount, disputedChargeCents } = reconciliation.lineTotals;
  return estimateWithCovered(reconciliation, disputedLineCount, disputedChargeCents);
}

/** `lines` are charges of the claim. Returns undefined when there are none. */
export function estimateLinesCovered(
  reconciliation: Reconciliation,
  lines: readonly InvoiceLine[],
): Estimate | undefined {
  const { chargeCents, allowedChargeCents } = sumLines(lines);
  return estimateWithCovered(reconciliation, lines.length, chargeCents - allowedChargeCents);
}
