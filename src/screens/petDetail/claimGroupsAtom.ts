import { sortLatestFirst } from '../../domain/claims/sortLatestFirst';
import { CLAIM_STATUS_LABELS } from '../../domain/format/labels';
import { type Claim, claimStatusSchema } from '../../domain/records/claim';
import type { ClaimFilter } from '../../navigation/routes';
import { petClaimsAtom, petClaimsByStatusAtom } from '../../state/claims/petClaimAtoms';
import { petFiguresAtom } from '../../state/home/petSummariesAtom';
import { createAtomFamily } from '../../state/records/createAtomFamily';
import { collectionAtoms } from '../../state/records/recordAtoms';

type ClaimGroup = { filter: ClaimFilter; label: string; claims: Claim[] };

/** A pet's claims for each non-empty filter, starting with `all`. */
export const claimGroupsAtom = createAtomFamily((get, petId) => {
  const claimsById = get(collectionAtoms.claims);
  const claimsByStatus = get(petClaimsByStatusAtom(petId));
  const differenceClaims = get(petFiguresAtom(petId))
    .openDifferences.flatMap(({ claimIds }) => claimIds)
    .flatMap((claimId) => claimsById[claimId] ?? []);

  const groups: ClaimGroup[] = [
    { filter: 'all', label: 'All', claims: get(petClaimsAtom(petId)) },
    { filter: 'difference', label: 'Difference', claims: sortLatestFirst(differenceClaims) },
    ...claimStatusSchema.options.map((status) => ({
      filter: status,
      label: CLAIM_STATUS_LABELS[status],
      claims: claimsByStatus[status],
    })),
  ];
  return groups.filter((group) => group.claims.length > 0);
});
