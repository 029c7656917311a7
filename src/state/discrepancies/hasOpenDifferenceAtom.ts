import { hasOpenDifference } from '../../domain/discrepancies/hasOpenDifference';
import { createAtomFamily } from '../records/createAtomFamily';
import { getReconciliation, listChildren } from '../records/dataset';
import { datasetAtom } from '../records/datasetAtom';

export const hasOpenDifferenceAtom = createAtomFamily((get, claimId) => {
  const dataset = get(datasetAtom);
  const reconciliation = getReconciliation(dataset, claimId);
  if (reconciliation === undefined) return false;
  return hasOpenDifference(reconciliation, listChildren(dataset, 'discrepancies', claimId));
});
