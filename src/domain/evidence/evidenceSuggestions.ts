import type { EvidenceItem } from '../records/evidenceItem';
import { foldText } from '../text/foldText';

export type EvidenceSuggestion = Pick<EvidenceItem, 'title' | 'owner'>;

const EVIDENCE_SUGGESTIONS: readonly EvidenceSuggestion[] = [
  { title: 'Itemized invoice', owner: 'clinic' },
  { title: 'Insurer’s explanation', owner: 'insurer' },
  { title: 'Medical records', owner: 'clinic' },
  { title: 'Letter from the vet', owner: 'clinic' },
  { title: 'Policy wording', owner: 'insurer' },
];

/** Returns the suggestions whose title is not in `evidenceItems` yet. */
export function listEvidenceSuggestions(
  evidenceItems: readonly EvidenceItem[],
): EvidenceSuggestion[] {
  const existingTitles = new Set(evidenceItems.map(({ title }) => foldText(title)));
  return EVIDENCE_SUGGESTIONS.filter(({ title }) => !existingTitles.has(foldText(title)));
}
