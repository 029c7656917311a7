import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FieldGroup } from '../../../components/form/FieldGroup';
import {
  type EvidenceSuggestion,
  listEvidenceSuggestions,
} from '../../../domain/evidence/evidenceSuggestions';
import type { EvidenceItem } from '../../../domain/records/evidenceItem';
import { addSuggestedEvidenceItem } from '../../../state/evidence/addSuggestedEvidenceItem';
import { useCommandContext } from '../../common/useCommandContext';
import { useCommandFeedback } from '../../common/useCommandFeedback';

type EvidenceSuggestionsProps = { claimId: string; evidenceItems: readonly EvidenceItem[] };

export function EvidenceSuggestions({
  claimId,
  evidenceItems,
}: EvidenceSuggestionsProps): ReactElement | null {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const suggestions = listEvidenceSuggestions(evidenceItems);
  if (suggestions.length === 0) return null;

  function addSuggestion(suggestion: EvidenceSuggestion): void {
    feedback.reportResult(addSuggestedEvidenceItem(context, claimId, suggestion));
  }

  return (
    <FieldGroup label="Add with one tap">
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.title}
            icon={Plus}
            label={suggestion.title}
            accessibilityLabel={`Add ${suggestion.title}`}
            onPress={() => addSuggestion(suggestion)}
          />
        ))}
      </ChipRow>
    </FieldGroup>
  );
}
