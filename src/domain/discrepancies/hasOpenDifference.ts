import type { Reconciliation } from '../reconciliation/reconciliation';
import type { Discrepancy } from '../records/discrepancy';
import { getDiscrepancyState } from './getDiscrepancyState';
import { hasSameAmounts } from './hasSameAmounts';

/**
 * True when the claim is flagged and the user has not resolved these same amounts.
 * `rows` is the claim's history, oldest first.
 */
export function hasOpenDifference(
  reconciliation: Reconciliation,
  rows: Discrepancy[] = [],
): boolean {
  if (!reconciliation.isFlagged) return false;
  const latestRow = rows[rows.length - 1];
  return (
    latestRow === undefined ||
    getDiscrepancyState(latestRow, true) !== 'resolvedByUser' ||
    !hasSameAmounts(latestRow, reconciliation)
  );
}
