import type { Reconciliation } from '../reconciliation/reconciliation';
import type { Discrepancy } from '../records/discrepancy';
import { hasSameAmounts } from './hasSameAmounts';
import { getDiscrepancyState } from './getDiscrepancyState';

type HistoryOptions = { isPro: boolean; now: string; createId: () => string };

/**
 * Returns the rows to store after a claim went from `previous` to `next`. Only Pro adds a row, but
 * an existing row resolves on the free tier too. Only `latestRow` can be unresolved.
 */
export function updateDiscrepancyHistory(
  latestRow: Discrepancy | undefined,
  previous: Reconciliation | undefined,
  next: Reconciliation,
  options: HistoryOptions,
): Discrepancy[] {
  if (next.isFlagged && (!options.isPro || isAlreadyRecorded(latestRow, previous, next))) return [];

  const rows: Discrepancy[] = [];
  if (latestRow?.resolved === false) rows.push({ ...latestRow, resolved: true });
  if (next.isFlagged) rows.push(createRow(latestRow, previous, next, options));
  return rows;
}

function isAlreadyRecorded(
  latestRow: Discrepancy | undefined,
  previous: Reconciliation | undefined,
  next: Reconciliation,
): boolean {
  return (
    latestRow !== undefined &&
    previous?.isFlagged === true &&
    getDiscrepancyState(latestRow, true) !== 'cleared' &&
    hasSameAmounts(latestRow, next)
  );
}

function createRow(
  latestRow: Discrepancy | undefined,
  previous: Reconciliation | undefined,
  next: Reconciliation,
  { now, createId }: HistoryOptions,
): Discrepancy {
  const previousAmounts = [previous, latestRow].find(
    (amounts) => amounts !== undefined && !hasSameAmounts(amounts, next),
  );
  // `recordedAt` orders a claim's rows, so it increases even when the clock was set back.
  const earliestTimeMs = latestRow === undefined ? 0 : Date.parse(latestRow.recordedAt) + 1;
  return {
    id: createId(),
    claimId: next.claim.id,
    recordedAt: new Date(Math.max(Date.parse(now), earliestTimeMs)).toISOString(),
    expectedCents: next.expectedCents,
    paidCents: next.paidCents,
    diffCents: next.diffCents,
    previousExpectedCents: previousAmounts?.expectedCents,
    previousPaidCents: previousAmounts?.paidCents,
    resolved: false,
  };
}
