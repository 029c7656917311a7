import { atom } from 'jotai/vanilla';

import type { Claim } from '../../domain/records/claim';
import type { InvoiceLine } from '../../domain/records/invoiceLine';
import { createSearchEntry, type SearchEntry } from '../../domain/search/searchClaims';
import { compareText } from '../../domain/text/compareText';
import { listChildren } from '../records/dataset';
import { datasetAtom } from '../records/datasetAtom';

// The search screen stays mounted under an opened result, so a save must not rebuild every entry.
const entryCache = new WeakMap<
  Claim,
  { petName: string; lines: InvoiceLine[]; entry: SearchEntry }
>();

function getSearchEntry(claim: Claim, petName: string, lines: InvoiceLine[]): SearchEntry {
  const cached = entryCache.get(claim);
  if (cached?.lines === lines && cached.petName === petName) return cached.entry;
  const entry = createSearchEntry(claim, petName, lines);
  entryCache.set(claim, { petName, lines, entry });
  return entry;
}

/** An entry for every claim, latest treatment first. It is built when a search first reads it. */
export const searchEntriesAtom = atom((get) => {
  const dataset = get(datasetAtom);
  const entries: SearchEntry[] = [];
  Object.values(dataset.collections.policies).forEach((policy) => {
    const petName = dataset.collections.pets[policy.petId]?.name ?? '';
    listChildren(dataset, 'claims', policy.id).forEach((claim) => {
      entries.push(getSearchEntry(claim, petName, listChildren(dataset, 'invoiceLines', claim.id)));
    });
  });
  return entries.sort((first, second) =>
    compareText(second.claim.treatmentDate, first.claim.treatmentDate),
  );
});
