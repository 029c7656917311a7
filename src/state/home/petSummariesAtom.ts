import { atom } from 'jotai/vanilla';

import { hasOpenDifference } from '../../domain/discrepancies/hasOpenDifference';
import type { ClaimStatus } from '../../domain/records/claim';
import type { Pet } from '../../domain/records/pet';
import type { Policy } from '../../domain/records/policy';
import { type Dataset, getPolicyReconciliations, listChildren } from '../records/dataset';
import { datasetAtom } from '../records/datasetAtom';
import { petsAtom } from '../records/recordAtoms';

/** A pet's open differences in one currency. `diffCents` is their sum: paid minus expected. */
export type OpenDifferenceTotal = {
  currency: string;
  diffCents: number;
  claimIds: string[];
  /** False when every difference is an overpayment. */
  hasUnderpayment: boolean;
};

export type PetSummary = {
  pet: Pet;
  policyCount: number;
  claimCount: number;
  claimCountsByStatus: Record<ClaimStatus, number>;
  openDifferences: OpenDifferenceTotal[];
};

/** One summary for each pet, oldest pet first. */
export const petSummariesAtom = atom((get) =>
  get(petsAtom).map((pet) => summarizePet(get(datasetAtom), pet)),
);

function summarizePet(dataset: Dataset, pet: Pet): PetSummary {
  const policies = listChildren(dataset, 'policies', pet.id);
  const claims = policies.flatMap((policy) => listChildren(dataset, 'claims', policy.id));
  const claimCountsByStatus = {
    draft: 0,
    submitted: 0,
    pending: 0,
    paid: 0,
    denied: 0,
    appealed: 0,
  };
  claims.forEach((claim) => (claimCountsByStatus[claim.status] += 1));
  return {
    pet,
    policyCount: policies.length,
    claimCount: claims.length,
    claimCountsByStatus,
    openDifferences: sumOpenDifferences(dataset, policies),
  };
}

function sumOpenDifferences(dataset: Dataset, policies: Policy[]): OpenDifferenceTotal[] {
  const totalsByCurrency = new Map<string, OpenDifferenceTotal>();
  for (const { id: policyId, currency } of policies) {
    getPolicyReconciliations(dataset, policyId)?.forEach((reconciliation, claimId) => {
      if (!reconciliation.isFlagged) return;
      const rows = listChildren(dataset, 'discrepancies', claimId);
      if (!hasOpenDifference(reconciliation, rows)) return;
      const total = totalsByCurrency.get(currency) ?? {
        currency,
        diffCents: 0,
        claimIds: [],
        hasUnderpayment: false,
      };
      total.diffCents += reconciliation.diffCents;
      total.claimIds.push(claimId);
      total.hasUnderpayment ||= reconciliation.diffCents < 0;
      totalsByCurrency.set(currency, total);
    });
  }
  return Array.from(totalsByCurrency.values());
}
