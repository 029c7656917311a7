import { createAtomFamily } from '../records/createAtomFamily';
import { claimBundleAtom } from '../records/reconciliationAtoms';

export const hasOpenDifferenceAtom = createAtomFamily(
  (get, claimId) => get(claimBundleAtom(claimId))?.hasOpenDifference === true,
);
