import { CLAIM_STATUS_LABELS } from '../../domain/format/labels';
import { type Claim, type ClaimStatus, claimStatusSchema } from '../../domain/records/claim';
import type { ClaimFilter } from '../../navigation/routes';

export type ClaimGroup = { filter: ClaimFilter; label: string; claims: Claim[] };

/** Returns the claims of each non-empty filter, starting with `all`. */
export function groupClaimsByFilter(
  claims: Claim[],
  differenceClaimIds: ReadonlySet<string>,
): ClaimGroup[] {
  const claimsByStatus = new Map<ClaimStatus, Claim[]>();
  for (const status of claimStatusSchema.options) claimsByStatus.set(status, []);
  claims.forEach((claim) => claimsByStatus.get(claim.status)?.push(claim));

  const groups: ClaimGroup[] = [
    { filter: 'all', label: 'All', claims },
    {
      filter: 'difference',
      label: 'Difference',
      claims: claims.filter(({ id }) => differenceClaimIds.has(id)),
    },
    ...Array.from(claimsByStatus, ([status, statusClaims]) => ({
      filter: status,
      label: CLAIM_STATUS_LABELS[status],
      claims: statusClaims,
    })),
  ];
  return groups.filter((group) => group.claims.length > 0);
}
