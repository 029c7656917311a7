import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useFormatter } from '../../components/hooks/useFormatter';
import { CLAIM_STATUS_LABELS } from '../../domain/format/labels';
import { describeStatusUndo } from '../../domain/status/describeStatusUndo';
import { planStatusUndo } from '../../domain/status/planStatusUndo';
import { useNavigation } from '../../navigation/useNavigation';
import type { ClaimBundle } from '../../state/records/reconciliationAtoms';
import { undoStatusChange } from '../../state/status/undoStatusChange';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';

export function StatusUndoButton({ bundle }: { bundle: ClaimBundle }): ReactElement | null {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const plan = planStatusUndo(bundle);
  if (plan === undefined) return null;

  const { eventId, revertedClaim } = plan;
  const message = describeStatusUndo(plan, bundle.claim, formatter, bundle.policy.currency);
  const previousStatusLabel = CLAIM_STATUS_LABELS[revertedClaim.status];

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await context.services.dialogs.requestConfirmation({
      title: 'Undo the last status change?',
      message,
      confirmLabel: 'Undo',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) return;
    const result = undoStatusChange(context, eventId);
    if (!result.ok) return feedback.reportFailure(result);
    feedback.reportSuccess(`Back to ${previousStatusLabel}`);
    navigation.closeRoute();
  }

  return (
    <Button
      variant="plain"
      icon={RotateCcw}
      label={`Undo: back to ${previousStatusLabel}`}
      onPress={confirmUndo}
    />
  );
}
