import { compareClaims } from '../reconciliation/compareClaims';
import type { Claim } from '../records/claim';
import { sortInPlace } from '../sortInPlace';

/** Sorts `claims` in place. It is fastest when they are in calculation order, as one policy's are. */
export function sortLatestFirst(claims: Claim[]): Claim[] {
  return sortInPlace(claims, compareClaims).reverse();
}
