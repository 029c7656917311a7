import { formatCount } from '../../domain/format/formatCount';
import { useNavigation } from '../../navigation/useNavigation';
import type { CommandFailure } from '../../state/commandResult';
import { moveLines, type MoveLinesInput } from '../../state/lines/moveLines';
import { lineSelectionAtom } from '../claimDetail/lines/lineSelectionAtom';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';

/** Returns the function that moves lines and opens their new claim, or returns the failure. */
export function useLineMove(): (input: MoveLinesInput) => CommandFailure | undefined {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();

  return (input) => {
    // The first of two quick taps has already moved the selection and cleared it.
    if (context.store.get(lineSelectionAtom) === undefined) return undefined;
    const result = moveLines(context, input);
    if (!result.ok) return result;
    feedback.reportSuccess(`${formatCount(input.lineIds.length, 'line')} moved`);
    context.store.set(lineSelectionAtom, undefined);
    navigation.replaceRoute({ name: 'claimDetail', claimId: input.targetClaimId });
    return undefined;
  };
}
