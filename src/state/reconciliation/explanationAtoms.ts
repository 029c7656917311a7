import type { DifferenceCause } from '../../domain/reconciliation/causes/differenceCause';
import { listEarlierDeductibleUses } from '../../domain/reconciliation/deductibleScope';
import { findDifferenceCauses } from '../../domain/reconciliation/findDifferenceCauses';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import { createAtomFamily } from '../records/createAtomFamily';
import { claimBundleAtom, policyReconciliationsAtom } from '../records/reconciliationAtoms';

export const differenceCausesAtom = createAtomFamily((get, claimId): DifferenceCause[] => {
  const bundle = get(claimBundleAtom(claimId));
  if (bundle === undefined) return [];
  const { policy, claim, lines, events } = bundle;
  const reconciliations = get(policyReconciliationsAtom(policy.id));
  return findDifferenceCauses({ policy, claims: [claim], lines, events }, claimId, reconciliations);
});

export const earlierDeductibleUsesAtom = createAtomFamily((get, claimId): Reconciliation[] => {
  const bundle = get(claimBundleAtom(claimId));
  const reconciliations = bundle && get(policyReconciliationsAtom(bundle.policy.id));
  if (!bundle || !reconciliations) return [];
  return listEarlierDeductibleUses(bundle.policy, reconciliations, bundle.claim);
});
