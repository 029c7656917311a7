import { hasOpenDifference } from '../../domain/discrepancies/hasOpenDifference';
import { createAtomFamily } from '../records/createAtomFamily';
import { reconciliationAtom } from '../records/reconciliationAtoms';
import { claimDiscrepanciesAtom } from '../records/recordAtoms';

export const hasOpenDifferenceAtom = createAtomFamily((get, claimId) => {
  const reconciliation = get(reconciliationAtom(claimId));
  if (reconciliation === undefined) return false;
  return hasOpenDifference(reconciliation, get(claimDiscrepanciesAtom(claimId)));
});
