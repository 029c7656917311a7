import type { InvoiceLine } from '../../records/invoiceLine';
import { calculatePayout, type Payout } from '../calculatePayout';
import { estimatePendingCovered } from '../estimates';
import { getAllowedCents, getChargeAllowedCents, isDiscountLine } from '../lineTotals';
import type { Reconciliation } from '../reconciliation';
import type { Scenario } from './differenceCause';
import { findFirstIndex } from './findFirstIndex';

/** The lines that would each change the allowed charges by `addedCents`. */
type LineGroup = { addedCents: number; lines: InvoiceLine[] };

function groupLines(
  lines: readonly InvoiceLine[],
  getAddedCents: (line: InvoiceLine) => number,
): LineGroup[] {
  const groups = new Map<number, LineGroup>();
  lines.forEach((line) => {
    const addedCents = getAddedCents(line);
    if (addedCents === 0) return;
    const group = groups.get(addedCents);
    if (group === undefined) groups.set(addedCents, { addedCents, lines: [line] });
    else group.lines.push(line);
  });
  return [...groups.values()].sort((first, second) => first.addedCents - second.addedCents);
}

/** The expected amount never falls as the allowed charges rise, so `groups` can be bisected. */
function findMatchingLines(
  groups: readonly LineGroup[],
  base: Payout,
  { lineTotals, paidCents }: Reconciliation,
): { lines: InvoiceLine[]; payout: Payout } | undefined {
  const calculateGroup = (index: number): Payout => {
    const allowedCents = getAllowedCents(lineTotals, undefined, groups[index]?.addedCents);
    return calculatePayout({ ...base, allowedCents });
  };
  const start = findFirstIndex(
    groups.length,
    (index) => calculateGroup(index).expectedCents >= paidCents,
  );
  if (start === groups.length) return undefined;
  const payout = calculateGroup(start);
  if (payout.expectedCents !== paidCents) return undefined;

  const end = findFirstIndex(
    groups.length,
    (index) => calculateGroup(index).expectedCents > paidCents,
  );
  return { lines: groups.slice(start, end).flatMap((group) => group.lines), payout };
}

/** Returns the charges of `claimLines` whose decisions determine the allowed total of `target`. */
export function listItemizedCharges(
  target: Reconciliation,
  claimLines: readonly InvoiceLine[],
): InvoiceLine[] {
  if (target.claim.allowedTotalOverrideCents !== undefined) return [];
  return claimLines.filter((line) => !isDiscountLine(line));
}

/** Returns a function that looks for one allowed charge whose exclusion gives the payment. */
export function createExclusionSearch(
  target: Reconciliation,
  charges: readonly InvoiceLine[],
): (base: Payout) => Scenario[] {
  const groups = groupLines(charges, (line) => -getChargeAllowedCents(line));
  return (base) => {
    const match = findMatchingLines(groups, base, target);
    if (match === undefined) return [];
    return [{ assumption: { kind: 'linesExcluded', lines: match.lines }, payout: match.payout }];
  };
}

export function assumeLinesIncluded(
  target: Reconciliation,
  charges: readonly InvoiceLine[],
): Scenario[] {
  const scenarios: Scenario[] = [];
  const pendingEstimate = estimatePendingCovered(target);
  if (pendingEstimate !== undefined) {
    const lines = charges.filter((line) => line.decision === 'pending');
    scenarios.push({
      assumption: { kind: 'linesIncluded', decision: 'pending', lines },
      payout: pendingEstimate,
    });
  }

  const groups = groupLines(charges, (line) => (line.decision === 'denied' ? line.billedCents : 0));
  const match = findMatchingLines(groups, target, target);
  if (match !== undefined) {
    scenarios.push({
      assumption: { kind: 'linesIncluded', decision: 'denied', lines: match.lines },
      payout: match.payout,
    });
  }
  return scenarios;
}
