import { atom } from 'jotai/vanilla';

import {
  type DiscrepancyState,
  getDiscrepancyState,
} from '../../domain/discrepancies/getDiscrepancyState';
import type { Claim } from '../../domain/records/claim';
import type { Discrepancy } from '../../domain/records/discrepancy';
import type { Pet } from '../../domain/records/pet';
import { compareText } from '../../domain/text/compareText';
import { datasetAtom } from '../records/datasetAtom';

export type DiscrepancyEntry = {
  row: Discrepancy;
  state: DiscrepancyState;
  /** The newest row of its claim. */
  isLatest: boolean;
  claim: Claim;
  pet: Pet;
  currency: string;
};

function compareEntries(first: DiscrepancyEntry, second: DiscrepancyEntry): number {
  return (
    Number(second.state === 'open') - Number(first.state === 'open') ||
    compareText(second.row.recordedAt, first.row.recordedAt)
  );
}

/** Every history row: the open ones first, and newest first within both groups. */
export const discrepancyHistoryAtom = atom((get) => {
  const { collections, indexes } = get(datasetAtom);
  const entries: DiscrepancyEntry[] = [];
  indexes.discrepancies.forEach((rows, claimId) => {
    const claim = collections.claims[claimId];
    const policy = claim && collections.policies[claim.policyId];
    const pet = policy && collections.pets[policy.petId];
    if (!claim || !policy || !pet) return;
    rows.forEach((row, rowIndex) => {
      const isLatest = rowIndex === rows.length - 1;
      const state = getDiscrepancyState(row, isLatest);
      entries.push({ row, state, isLatest, claim, pet, currency: policy.currency });
    });
  });
  return entries.sort(compareEntries);
});
