import { petSummariesAtom } from '../../state/home/petSummariesAtom';
import { createAtomFamily } from '../../state/records/createAtomFamily';
import { petClaimsAtom } from '../../state/records/recordAtoms';
import { groupClaimsByFilter } from './groupClaimsByFilter';

export const claimGroupsAtom = createAtomFamily((get, petId) => {
  const summary = get(petSummariesAtom).find(({ pet }) => pet.id === petId);
  const differenceClaimIds = new Set(summary?.openDifferences.flatMap(({ claimIds }) => claimIds));
  return groupClaimsByFilter(get(petClaimsAtom(petId)), differenceClaimIds);
});
