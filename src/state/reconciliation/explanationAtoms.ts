import type { DifferenceCause } from '../../domain/reconciliation/causes/differenceCause';
import { listEarlierDeductibleUses } from '../../domain/reconciliation/deductibleScope';
import { findDifferenceCauses } from '../../domain/reconciliation/findDifferenceCauses';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import type { InvoiceLine } from '../../domain/records/invoiceLine';
import type { Policy } from '../../domain/records/policy';
import { createAtomFamily } from '../records/createAtomFamily';
import { policyReconciliationsAtom } from '../records/reconciliationAtoms';
import { claimAtom, claimLinesAtom, policyRulesAtom } from '../records/recordAtoms';

type ExplanationInput = {
  policy: Policy;
  lines: InvoiceLine[];
  reconciliation: Reconciliation;
  policyReconciliations: ReadonlyMap<string, Reconciliation>;
};

export type Explanation = { reconciliation: Reconciliation; causes: DifferenceCause[] };

/** It holds no causes, because a commit evaluates each mounted atom before it returns. */
export const explanationInputAtom = createAtomFamily(
  (get, claimId): ExplanationInput | undefined => {
    const claim = get(claimAtom(claimId));
    const policy = claim && get(policyRulesAtom(claim.policyId));
    const policyReconciliations = claim && get(policyReconciliationsAtom(claim.policyId));
    const reconciliation = policyReconciliations?.get(claimId);
    if (!policy || !policyReconciliations || !reconciliation) return undefined;
    return { policy, lines: get(claimLinesAtom(claimId)), reconciliation, policyReconciliations };
  },
);

export function explainDifference(input: ExplanationInput): Explanation {
  const { policy, lines, reconciliation, policyReconciliations } = input;
  const { claim } = reconciliation;
  const records = { policy, claims: [claim], lines, events: [] };
  return { reconciliation, causes: findDifferenceCauses(records, claim.id, policyReconciliations) };
}

export const earlierDeductibleUsesAtom = createAtomFamily((get, claimId): Reconciliation[] => {
  const claim = get(claimAtom(claimId));
  const policy = claim && get(policyRulesAtom(claim.policyId));
  const reconciliations = claim && get(policyReconciliationsAtom(claim.policyId));
  if (!claim || !policy || !reconciliations) return [];
  return listEarlierDeductibleUses(policy, reconciliations, claim);
});
