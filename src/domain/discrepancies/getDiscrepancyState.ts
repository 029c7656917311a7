import type { Discrepancy } from '../records/discrepancy';

export type DiscrepancyState = 'open' | 'superseded' | 'resolvedByUser' | 'cleared';

/**
 * A row that the user resolved always has a `note`, which can be empty. A row that the app resolved
 * has none. `isLatest` is true for the newest row of its claim.
 */
export function getDiscrepancyState(row: Discrepancy, isLatest: boolean): DiscrepancyState {
  if (!row.resolved) return isLatest ? 'open' : 'superseded';
  if (row.note !== undefined) return 'resolvedByUser';
  return isLatest ? 'cleared' : 'superseded';
}
