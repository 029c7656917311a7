import type { EvidenceItem } from '../records/evidenceItem';

export type EvidenceSuggestion = Pick<EvidenceItem, 'title' | 'owner'>;

const EVIDENCE_SUGGESTIONS: readonly EvidenceSuggestion[] = [
  { title: 'Itemized invoice', owner: 'clinic' },
  { title: 'Insurer’s explanation', owner: 'insurer' },
  { title: 'Medical records', owner: 'clinic' },
  { title: 'Letter from the vet', owner: 'clinic' },
  { title: 'Policy wording', owner: 'insurer' },
];

function normalizeTitle(title: string): string {
  return title.toLowerCase().replaceAll('’', "'");
}

/** Returns the suggestions whose title is not in `evidenceItems` yet. */
export function listEvidenceSuggestions(
  evidenceItems: readonly EvidenceItem[],
): EvidenceSuggestion[] {
  const existingTitles = new Set(evidenceItems.map(({ title }) => normalizeTitle(title)));
  return EVIDENCE_SUGGESTIONS.filter(({ title }) => !existingTitles.has(normalizeTitle(title)));
}
