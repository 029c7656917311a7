import type { Claim } from '../records/claim';

/** Orders claims as the calculation runs them: by `treatmentDate`, `createdAt`, then `id`. */
export function compareClaims(first: Claim, second: Claim): number {
  if (first.treatmentDate !== second.treatmentDate) {
    return first.treatmentDate < second.treatmentDate ? -1 : 1;
  }
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  if (first.id !== second.id) return first.id < second.id ? -1 : 1;
  return 0;
}
