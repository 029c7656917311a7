import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useFormatter } from '../../components/hooks/useFormatter';
import { CLAIM_STATUS_LABELS } from '../../domain/format/labels';
import { describeStatusUndo } from '../../domain/status/describeStatusUndo';
import { findLatestStatusChange } from '../../domain/status/statusHistory';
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
  const event = findLatestStatusChange(bundle.events);
  if (event?.undoState === undefined) return null;

  const eventId = event.id;
  const message = describeStatusUndo(
    event.undoState,
    bundle.events,
    formatter,
    bundle.policy.currency,
  );
  const previousStatusLabel = CLAIM_STATUS_LABELS[event.undoState.previousClaimValues.status];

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
