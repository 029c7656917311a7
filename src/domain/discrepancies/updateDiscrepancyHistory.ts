import type { Reconciliation } from '../reconciliation/reconciliation';
import type { Discrepancy } from '../records/discrepancy';
import { type Amounts, hasSameAmounts } from './hasSameAmounts';
import { getDiscrepancyState } from './getDiscrepancyState';

type HistoryOptions = {
  isPro: boolean;
  now: string;
  createId: () => string;
  putRow: (row: Discrepancy) => void;
};

/**
 * Calls `putRow` with each row to store after a claim went from `previous` to `next`. Only Pro adds a row, but
 * an existing row resolves on the free tier too. Only `latestRow` can be unresolved.
 */
export function updateDiscrepancyHistory(
  latestRow: Discrepancy | undefined,
  previous: Reconciliation | undefined,
  next: Reconciliation,
  options: HistoryOptions,
): void {
  if (next.isFlagged && (!options.isPro || isAlreadyRecorded(latestRow, previous, next))) return;

  if (latestRow?.resolved === false) options.putRow({ ...latestRow, resolved: true });
  if (next.isFlagged) options.putRow(createRow(latestRow, previous, next, options));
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

/** `recordedAt` orders a claim's rows, so it increases even when the clock was set back. */
function getRecordingInstant(latestRow: Discrepancy | undefined, now: string): string {
  if (latestRow === undefined || latestRow.recordedAt < now) return now;
  return new Date(Date.parse(latestRow.recordedAt) + 1).toISOString();
}

function keepIfDifferent(amounts: Amounts | undefined, next: Amounts): Amounts | undefined {
  return amounts === undefined || hasSameAmounts(amounts, next) ? undefined : amounts;
}

function createRow(
  latestRow: Discrepancy | undefined,
  previous: Reconciliation | undefined,
  next: Reconciliation,
  { now, createId }: HistoryOptions,
): Discrepancy {
  const previousAmounts = keepIfDifferent(previous, next) ?? keepIfDifferent(latestRow, next);
  return {
    id: createId(),
    claimId: next.claim.id,
    recordedAt: getRecordingInstant(latestRow, now),
    expectedCents: next.expectedCents,
    paidCents: next.paidCents,
    diffCents: next.diffCents,
    previousExpectedCents: previousAmounts?.expectedCents,
    previousPaidCents: previousAmounts?.paidCents,
    resolved: false,
  };
}
