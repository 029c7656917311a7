import type { Claim } from '../records/claim';

type ClaimSortKey = Pick<Claim, 'treatmentDate' | 'createdAt' | 'id'>;

/** Orders claims as the calculation runs them: by `treatmentDate`, `createdAt`, then `id`. */
export function compareClaims(first: ClaimSortKey, second: ClaimSortKey): number {
  if (first.treatmentDate !== second.treatmentDate) {
    return first.treatmentDate < second.treatmentDate ? -1 : 1;
  }
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  if (first.id !== second.id) return first.id < second.id ? -1 : 1;
  return 0;
}
