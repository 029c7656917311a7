import { CLAIM_STATUS_LABELS } from '../../domain/format/labels';
import { type Claim, claimStatusSchema } from '../../domain/records/claim';
import type { ClaimFilter } from '../../navigation/routes';

export type ClaimGroup = { filter: ClaimFilter; label: string; claims: Claim[] };

/** Returns the claims of each filter that has any, starting with `all`. */
export function groupClaimsByFilter(
  claims: Claim[],
  differenceClaimIds: ReadonlySet<string>,
): ClaimGroup[] {
  const groups: ClaimGroup[] = [
    { filter: 'all', label: 'All', claims },
    {
      filter: 'difference',
      label: 'Difference',
      claims: claims.filter(({ id }) => differenceClaimIds.has(id)),
    },
    ...claimStatusSchema.options.map((status) => ({
      filter: status,
      label: CLAIM_STATUS_LABELS[status],
      claims: claims.filter((claim) => claim.status === status),
    })),
  ];
  return groups.filter((group) => group.claims.length > 0);
}
