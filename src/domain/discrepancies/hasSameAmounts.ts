import type { Discrepancy } from '../records/discrepancy';

/** A reconciliation or a history row. */
export type Amounts = Pick<Discrepancy, 'expectedCents' | 'paidCents'>;

export function hasSameAmounts(first: Amounts, second: Amounts): boolean {
  return first.expectedCents === second.expectedCents && first.paidCents === second.paidCents;
}
