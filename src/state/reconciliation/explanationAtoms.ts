import type { DifferenceCause } from '../../domain/reconciliation/causes/differenceCause';
import { listEarlierDeductibleUses } from '../../domain/reconciliation/deductibleScope';
import { findDifferenceCauses } from '../../domain/reconciliation/findDifferenceCauses';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import { createAtomFamily } from '../records/createAtomFamily';
import { policyReconciliationsAtom } from '../records/reconciliationAtoms';
import { claimAtom, claimLinesAtom, policyRulesAtom } from '../records/recordAtoms';

export const differenceCausesAtom = createAtomFamily((get, claimId): DifferenceCause[] => {
  const claim = get(claimAtom(claimId));
  const policy = claim && get(policyRulesAtom(claim.policyId));
  if (!claim || !policy) return [];
  const records = { policy, claims: [claim], lines: get(claimLinesAtom(claimId)), events: [] };
  return findDifferenceCauses(records, claimId, get(policyReconciliationsAtom(policy.id)));
});

export const earlierDeductibleUsesAtom = createAtomFamily((get, claimId): Reconciliation[] => {
  const claim = get(claimAtom(claimId));
  const policy = claim && get(policyRulesAtom(claim.policyId));
  const reconciliations = claim && get(policyReconciliationsAtom(claim.policyId));
  if (!claim || !policy || !reconciliations) return [];
  return listEarlierDeductibleUses(policy, reconciliations, claim);
});
