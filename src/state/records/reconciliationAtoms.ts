import { hasOpenDifference } from '../../domain/discrepancies/hasOpenDifference';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import type { Claim } from '../../domain/records/claim';
import type { InvoiceLine } from '../../domain/records/invoiceLine';
import type { Pet } from '../../domain/records/pet';
import type { Policy } from '../../domain/records/policy';
import type { TimelineEvent } from '../../domain/records/timelineEvent';
import { createAtomFamily } from './createAtomFamily';
import { type Dataset, getPolicyReconciliations, getReconciliation, listChildren } from './dataset';
import { datasetAtom } from './datasetAtom';

/** A claim with the records and figures that its screens show. */
export type ClaimBundle = {
  claim: Claim;
  policy: Policy;
  pet: Pet;
  lines: InvoiceLine[];
  events: TimelineEvent[];
  reconciliation: Reconciliation;
  hasOpenDifference: boolean;
};

export const policyReconciliationsAtom = createAtomFamily((get, policyId) =>
  getPolicyReconciliations(get(datasetAtom), policyId),
);

export const reconciliationAtom = createAtomFamily((get, claimId) =>
  getReconciliation(get(datasetAtom), claimId),
);

// A reconciliation keeps its identity only while its claim, lines and events are unchanged.
const bundleCache = new WeakMap<Reconciliation, ClaimBundle>();

function getClaimBundle(dataset: Dataset, claimId: string): ClaimBundle | undefined {
  const reconciliation = getReconciliation(dataset, claimId);
  const policy = reconciliation && dataset.collections.policies[reconciliation.claim.policyId];
  const pet = policy && dataset.collections.pets[policy.petId];
  if (!reconciliation || !policy || !pet) return undefined;

  const isOpen = hasOpenDifference(reconciliation, listChildren(dataset, 'discrepancies', claimId));
  const cached = bundleCache.get(reconciliation);
  if (cached?.policy === policy && cached.pet === pet && cached.hasOpenDifference === isOpen) {
    return cached;
  }
  const bundle = {
    claim: reconciliation.claim,
    policy,
    pet,
    lines: listChildren(dataset, 'invoiceLines', claimId),
    events: listChildren(dataset, 'timelineEvents', claimId),
    reconciliation,
    hasOpenDifference: isOpen,
  };
  bundleCache.set(reconciliation, bundle);
  return bundle;
}

/** Every list row reads this. A commit visits each mounted atom, so it depends on no other per-id atom. */
export const claimBundleAtom = createAtomFamily((get, claimId) =>
  getClaimBundle(get(datasetAtom), claimId),
);
