import type { InvoiceLine } from '../records/invoiceLine';
import { prorate } from './centsArithmetic';
import { getChargeAllowedCents, isDiscountLine, sumLines } from './lineTotals';

/**
 * Returns the allowed amount of each of one claim's `lines`, which is negative or 0 for a discount.
 * Prorated discounts are rounded on their running sum, so the amounts add up to the claim's total.
 */
export function getAllowedCentsByLineId(lines: readonly InvoiceLine[]): Map<string, number> {
  const { allowedChargeCents, chargeCents } = sumLines(lines);
  const allowedCentsByLineId = new Map<string, number>();
  let discountSumCents = 0;
  let proratedSumCents = 0;
  for (const line of lines) {
    if (!isDiscountLine(line)) {
      allowedCentsByLineId.set(line.id, getChargeAllowedCents(line));
    } else if (line.allowedCents !== undefined) {
      allowedCentsByLineId.set(line.id, line.allowedCents);
    } else {
      const previousSumCents = proratedSumCents;
      discountSumCents -= line.billedCents;
      proratedSumCents = prorate(discountSumCents, allowedChargeCents, chargeCents);
      allowedCentsByLineId.set(line.id, previousSumCents - proratedSumCents);
    }
  }
  return allowedCentsByLineId;
}
