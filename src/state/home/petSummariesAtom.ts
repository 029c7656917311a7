import { atom } from 'jotai/vanilla';

import { hasOpenDifference } from '../../domain/discrepancies/hasOpenDifference';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import type { ClaimStatus } from '../../domain/records/claim';
import type { Pet } from '../../domain/records/pet';
import { petClaimsAtom, petClaimsByStatusAtom } from '../claims/petClaimAtoms';
import { createAtomFamily } from '../records/createAtomFamily';
import { policyReconciliationsAtom } from '../records/reconciliationAtoms';
import { discrepancyIndexAtom, petPolicyRulesAtom, petsAtom } from '../records/recordAtoms';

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
  claimCountsByStatus: Partial<Record<ClaimStatus, number>>;
  openDifferences: OpenDifferenceTotal[];
};

// Each pet has its own atom, so that a save does not count the claims of the other pets again.
export const petFiguresAtom = createAtomFamily((get, petId): Omit<PetSummary, 'pet'> => {
  const policies = get(petPolicyRulesAtom(petId));
  const rowIndex = get(discrepancyIndexAtom);
  const totalsByCurrency = new Map<string, OpenDifferenceTotal>();

  for (const { id, currency } of policies) {
    get(policyReconciliationsAtom(id))?.forEach((reconciliation, claimId) => {
      if (reconciliation.isFlagged && hasOpenDifference(reconciliation, rowIndex.get(claimId))) {
        addOpenDifference(totalsByCurrency, currency, reconciliation);
      }
    });
  }
  const claimsByStatus = Object.entries(get(petClaimsByStatusAtom(petId)));
  return {
    policyCount: policies.length,
    claimCount: get(petClaimsAtom(petId)).length,
    claimCountsByStatus: Object.fromEntries(
      claimsByStatus.map(([status, claims]) => [status, claims.length]),
    ),
    openDifferences: Array.from(totalsByCurrency.values()),
  };
});

/** One summary for each pet, oldest pet first. */
export const petSummariesAtom = atom((get): PetSummary[] =>
  get(petsAtom).map((pet) => ({ pet, ...get(petFiguresAtom(pet.id)) })),
);

function addOpenDifference(
  totalsByCurrency: Map<string, OpenDifferenceTotal>,
  currency: string,
  { claim, diffCents }: Reconciliation,
): void {
  let total = totalsByCurrency.get(currency);
  if (total === undefined) {
    total = { currency, diffCents: 0, claimIds: [], hasUnderpayment: false };
    totalsByCurrency.set(currency, total);
  }
  total.diffCents += diffCents;
  total.claimIds.push(claim.id);
  total.hasUnderpayment ||= diffCents < 0;
}
