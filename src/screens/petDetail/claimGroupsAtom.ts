import { petFiguresAtom } from '../../state/home/petSummariesAtom';
import { createAtomFamily } from '../../state/records/createAtomFamily';
import { petClaimsAtom } from '../../state/records/recordAtoms';
import { groupClaimsByFilter } from './groupClaimsByFilter';

export const claimGroupsAtom = createAtomFamily((get, petId) => {
  const { openDifferences } = get(petFiguresAtom(petId));
  const differenceClaimIds = new Set(openDifferences.flatMap(({ claimIds }) => claimIds));
  return groupClaimsByFilter(get(petClaimsAtom(petId)), differenceClaimIds);
});
