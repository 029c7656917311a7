import { atom } from 'jotai/vanilla';

import { createSearchEntry, type SearchEntry } from '../../domain/search/searchClaims';
import { listChildren } from '../records/dataset';
import { datasetAtom } from '../records/datasetAtom';
import { compareText } from '../records/relations';

/** An entry for every claim, latest treatment first. It is built when a search first reads it. */
export const searchEntriesAtom = atom((get) => {
  const dataset = get(datasetAtom);
  const entries: SearchEntry[] = [];
  dataset.policyRecordsById.forEach(({ policy, claims }) => {
    const petName = dataset.collections.pets[policy.petId]?.name ?? '';
    claims.forEach((claim) => {
      entries.push(
        createSearchEntry(claim, petName, listChildren(dataset, 'invoiceLines', claim.id)),
      );
    });
  });
  return entries.sort((first, second) =>
    compareText(second.claim.treatmentDate, first.claim.treatmentDate),
  );
});
