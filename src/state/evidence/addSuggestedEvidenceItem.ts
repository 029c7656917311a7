import {
  type EvidenceSuggestion,
  listEvidenceSuggestions,
} from '../../domain/evidence/evidenceSuggestions';
import type { CommandContext } from '../commandContext';
import { type CommandResult, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import { stageEvidenceItem } from './saveEvidenceItem';

/** Does nothing when the claim already lists `suggestion`, so a double tap adds one item. */
export function addSuggestedEvidenceItem(
  context: CommandContext,
  claimId: string,
  suggestion: EvidenceSuggestion,
): CommandResult {
  return runTransaction(context, (transaction) => {
    const suggestions = listEvidenceSuggestions(transaction.listChildren('evidenceItems', claimId));
    if (!suggestions.some(({ title }) => title === suggestion.title)) return SUCCESS;
    return stageEvidenceItem(transaction, {
      ...suggestion,
      id: transaction.createId(),
      claimId,
      done: false,
      imageUris: [],
      pdfAttachments: [],
    });
  });
}
