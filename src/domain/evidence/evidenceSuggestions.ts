import type { EvidenceItem } from '../records/evidenceItem';
import { foldText } from '../text/foldText';

export type EvidenceSuggestion = Pick<EvidenceItem, 'title' | 'owner'>;

const EVIDENCE_SUGGESTIONS: readonly EvidenceSuggestion[] = [
  { title: 'Itemized invoice', owner: 'clinic' },
  { title: 'Medical records', owner: 'clinic' },
  { title: 'Insurer’s explanation', owner: 'insurer' },
  { title: 'Policy wording', owner: 'insurer' },
  { title: 'Letter from the vet', owner: 'clinic' },
];

/** Returns the suggestions whose title is not in `evidenceItems` yet. */
export function listEvidenceSuggestions(
  evidenceItems: readonly EvidenceItem[],
): EvidenceSuggestion[] {
  const existingTitles = new Set(evidenceItems.map(({ title }) => foldText(title)));
  return EVIDENCE_SUGGESTIONS.filter(({ title }) => !existingTitles.has(foldText(title)));
}
