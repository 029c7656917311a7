import { formatCount } from '../../../domain/format/formatCount';
import { deleteLines, restoreLines } from '../../../state/lines/deleteLines';
import type { LineSelection } from '../../../state/lines/findClaimLines';
import { useCommandContext } from '../../common/useCommandContext';
import { useCommandFeedback } from '../../common/useCommandFeedback';
import { undoOfferAtom } from '../undoOfferAtom';

/** Returns the function that deletes lines, offers to undo that, and then calls `onDeleted`. */
export function useLineDeletion(onDeleted: () => void): (selection: LineSelection) => void {
  const context = useCommandContext();
  const feedback = useCommandFeedback();

  return (selection) => {
    const result = deleteLines(context, selection);
    if (!result.ok) return feedback.reportFailure(result);
    context.store.set(undoOfferAtom, {
      message: `${formatCount(selection.lineIds.length, 'line')} deleted`,
      undoAction: () => restoreLines(context, result.value),
    });
    feedback.reportSuccess();
    onDeleted();
  };
}
