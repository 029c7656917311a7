import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import type { Claim } from '../../domain/records/claim';
import type { InvoiceLine } from '../../domain/records/invoiceLine';
import type { Pet } from '../../domain/records/pet';
import type { Policy } from '../../domain/records/policy';
import type { TimelineEvent } from '../../domain/records/timelineEvent';
import { createAtomFamily } from './createAtomFamily';
import { getPolicyReconciliations, getReconciliation } from './dataset';
import { datasetAtom } from './datasetAtom';
import { claimAtom, claimEventsAtom, claimLinesAtom, petAtom, policyAtom } from './recordAtoms';

/** A claim with the records and figures that its screens show. */
export type ClaimBundle = {
  claim: Claim;
  policy: Policy;
  pet: Pet;
  lines: InvoiceLine[];
  events: TimelineEvent[];
  reconciliation: Reconciliation;
};

export const policyRecordsAtom = createAtomFamily((get, policyId) =>
  get(datasetAtom).policyRecordsById.get(policyId),
);

export const policyReconciliationsAtom = createAtomFamily((get, policyId) =>
  getPolicyReconciliations(get(datasetAtom), policyId),
);

export const reconciliationAtom = createAtomFamily((get, claimId) =>
  getReconciliation(get(datasetAtom), claimId),
);

export const claimBundleAtom = createAtomFamily((get, claimId): ClaimBundle | undefined => {
  const claim = get(claimAtom(claimId));
  const policy = claim && get(policyAtom(claim.policyId));
  const pet = policy && get(petAtom(policy.petId));
  const reconciliation = get(reconciliationAtom(claimId));
  if (!claim || !policy || !pet || !reconciliation) return undefined;
  const lines = get(claimLinesAtom(claimId));
  const events = get(claimEventsAtom(claimId));
  return { claim, policy, pet, lines, events, reconciliation };
});
