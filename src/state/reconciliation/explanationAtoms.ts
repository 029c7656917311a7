import type { DifferenceCause } from '../../domain/reconciliation/causes/differenceCause';
import { listEarlierDeductibleUses } from '../../domain/reconciliation/deductibleScope';
import { findDifferenceCauses } from '../../domain/reconciliation/findDifferenceCauses';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import { createAtomFamily } from '../records/createAtomFamily';
import { policyReconciliationsAtom, policyRecordsAtom } from '../records/reconciliationAtoms';
import { claimAtom, policyAtom } from '../records/recordAtoms';

export const differenceCausesAtom = createAtomFamily((get, claimId): DifferenceCause[] => {
  const claim = get(claimAtom(claimId));
  const records = claim && get(policyRecordsAtom(claim.policyId));
  if (!claim || !records) return [];
  return findDifferenceCauses(records, claimId, get(policyReconciliationsAtom(claim.policyId)));
});

export const earlierDeductibleUsesAtom = createAtomFamily((get, claimId): Reconciliation[] => {
  const claim = get(claimAtom(claimId));
  const policy = claim && get(policyAtom(claim.policyId));
  const reconciliations = claim && get(policyReconciliationsAtom(claim.policyId));
  if (!claim || !policy || !reconciliations) return [];
  return listEarlierDeductibleUses(policy, reconciliations, claim);
});
