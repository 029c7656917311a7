import { atom } from 'jotai/vanilla';

import { type DeadlineRecords, getClaimDeadline } from '../../domain/deadlines/getClaimDeadline';
import { listDueItems } from '../../domain/deadlines/listDueItems';
import { hasOpenDifference } from '../../domain/discrepancies/hasOpenDifference';
import { createAtomFamily } from '../records/createAtomFamily';
import { type Dataset, getReconciliation, listChildren } from '../records/dataset';
import { datasetAtom } from '../records/datasetAtom';
import { claimBundleAtom } from '../records/reconciliationAtoms';
import { hasOpenDifferenceAtom } from '../discrepancies/hasOpenDifferenceAtom';
import { todayAtom } from '../today/todayAtom';

function getDeadlineRecords(dataset: Dataset, claimId: string): DeadlineRecords | undefined {
  const reconciliation = getReconciliation(dataset, claimId);
  if (reconciliation === undefined) return undefined;
  const rows = listChildren(dataset, 'discrepancies', claimId);
  return {
    reconciliation,
    events: listChildren(dataset, 'timelineEvents', claimId),
    hasOpenDifference: hasOpenDifference(reconciliation, rows),
  };
}

/** Earliest first, so overdue items lead. */
export const dueItemsAtom = atom((get) => {
  const dataset = get(datasetAtom);
  return listDueItems(
    dataset.collections,
    (claim) => getDeadlineRecords(dataset, claim.id),
    get(todayAtom),
  );
});

export const claimDeadlineAtom = createAtomFamily((get, claimId) => {
  const bundle = get(claimBundleAtom(claimId));
  if (bundle === undefined) return undefined;
  const { policy, reconciliation, events } = bundle;
  return getClaimDeadline(policy, {
    reconciliation,
    events,
    hasOpenDifference: get(hasOpenDifferenceAtom(claimId)),
  });
});
