import type { Claim } from '../records/claim';
import type { InvoiceLine } from '../records/invoiceLine';
import { foldText } from '../text/foldText';

export type SearchEntry = {
  claim: Claim;
  /** The folded claim number, condition, clinic, pet name and line descriptions. */
  text: string;
};

export function createSearchEntry(
  claim: Claim,
  petName: string,
  lines: readonly InvoiceLine[],
): SearchEntry {
  const claimNumber = claim.insurerClaimNo ?? '';
  const fields = lines.map((line) => line.description);
  // The second form lets `hp2041` find `HP-2041`.
  fields.push(claimNumber, claimNumber.replace(/\W/g, ''));
  fields.push(claim.condition ?? '', claim.clinic ?? '', petName);
  return { claim, text: foldText(fields.join('\n')) };
}

/** Splits `query` into folded words, without the `#` that people type before a number. */
export function getSearchTerms(query: string): string[] {
  return foldText(query)
    .split(/[\s#]+/)
    .filter((term) => term !== '');
}

/** Returns the claims of the `entries` that contain all of `terms`, in the same order. */
export function searchClaims(entries: readonly SearchEntry[], terms: string[]): Claim[] {
  let matches = entries;
  for (const term of terms) matches = matches.filter((entry) => entry.text.includes(term));
  return matches.map((entry) => entry.claim);
}

/** Returns the first of `texts` that contains the most `terms`, if one contains any. */
export function findBestMatch(texts: string[], terms: string[]): string | undefined {
  if (terms.length === 0) return undefined;
  const matchCounts = texts
    .map(foldText)
    .map((text) => terms.filter((term) => text.includes(term)).length);
  const maxCount = Math.max(0, ...matchCounts);
  return maxCount === 0 ? undefined : texts[matchCounts.indexOf(maxCount)];
}
