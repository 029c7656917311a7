import { selectAtom } from 'jotai/vanilla/utils';

import { sortLatestFirst } from '../../domain/claims/sortLatestFirst';
import type { Claim, ClaimStatus } from '../../domain/records/claim';
import type { Policy } from '../../domain/records/policy';
import { createAtomFamily } from '../records/createAtomFamily';
import { petPoliciesAtom, policyClaimsAtom } from '../records/recordAtoms';

/** Successive policies, earliest first, give their claims already in order. */
function listIdsEarliestFirst(policies: Policy[]): string[] {
  return policies.map(({ id }) => id).reverse();
}

function hasSameIds(first: string[], second: string[]): boolean {
  return first.length === second.length && first.every((id, index) => id === second[index]);
}

/** The claims on all of a pet's policies, latest treatment first. Editing a policy does not rerun it. */
export const petClaimsAtom = createAtomFamily((get, petId) => {
  const policyIds = get(selectAtom(petPoliciesAtom(petId), listIdsEarliestFirst, hasSameIds));
  return sortLatestFirst(policyIds.flatMap((policyId) => get(policyClaimsAtom(policyId))));
});

/** Each list is in the order of `petClaimsAtom`. */
export const petClaimsByStatusAtom = createAtomFamily((get, petId) => {
  const claimsByStatus: Record<ClaimStatus, Claim[]> = {
    draft: [],
    submitted: [],
    pending: [],
    paid: [],
    denied: [],
    appealed: [],
  };
  get(petClaimsAtom(petId)).forEach((claim) => claimsByStatus[claim.status].push(claim));
  return claimsByStatus;
});
