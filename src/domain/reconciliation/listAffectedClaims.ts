import { getClaimTitle } from '../format/labels';
import type { Claim } from '../records/claim';
import type { PolicyRecords } from '../records/policyRecords';
import type { FigureFormat } from './figureFormat';
import { reconcileClaims } from './reconcileClaims';
import type { Reconciliation } from './reconciliation';

export type AffectedClaim = { claim: Claim; previousExpectedCents: number; expectedCents: number };

const MAX_LISTED_CLAIM_COUNT = 5;

/** Returns the claims other than `claimId` whose expected amount differs in `changedRecords`. */
export function listAffectedClaims(
  currentReconciliations: ReadonlyMap<string, Reconciliation>,
  changedRecords: PolicyRecords,
  claimId: string,
): AffectedClaim[] {
  const affectedClaims: AffectedClaim[] = [];
  reconcileClaims(changedRecords).forEach(({ claim, expectedCents }) => {
    const previousExpectedCents = currentReconciliations.get(claim.id)?.expectedCents;
    if (claim.id === claimId || previousExpectedCents === undefined) return;
    if (previousExpectedCents !== expectedCents) {
      affectedClaims.push({ claim, previousExpectedCents, expectedCents });
    }
  });
  return affectedClaims;
}

/** Formats one row for each of the first claims, and a count of the rest. */
export function formatAffectedClaims(
  affectedClaims: readonly AffectedClaim[],
  { formatCents, formatDate }: FigureFormat,
): string {
  const rows = affectedClaims
    .slice(0, MAX_LISTED_CLAIM_COUNT)
    .map(
      ({ claim, previousExpectedCents, expectedCents }) =>
        `${getClaimTitle(claim)}, ${formatDate(claim.treatmentDate)}: expected ${formatCents(expectedCents)} instead of ${formatCents(previousExpectedCents)}`,
    );
  const unlistedCount = affectedClaims.length - rows.length;
  return [...rows, ...(unlistedCount > 0 ? [`and ${unlistedCount} more`] : [])].join('\n');
}
