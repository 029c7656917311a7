import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { getClaimTitle } from '../../domain/format/labels';
import { optionalNoteSchema } from '../../domain/input/textSchemas';
import { z } from '../../domain/zod';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import type { CommandResult } from '../../state/commandResult';
import { discrepancyHistoryAtom } from '../../state/discrepancies/discrepancyHistoryAtom';
import {
  reopenDiscrepancy,
  resolveDiscrepancy,
} from '../../state/discrepancies/resolveDiscrepancy';
import { reconciliationAtom } from '../../state/records/reconciliationAtoms';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useEditorForm } from '../common/useEditorForm';
import { DiscrepancyAmounts } from '../discrepancyHistory/DiscrepancyAmounts';

const RESOLUTION_HINT =
  'Resolving clears the flag until the amounts change. The appeal deadline then shows only if the claim is denied or has a line you question.';

const resolutionSchema = z.object({ note: optionalNoteSchema });

export function DiscrepancyResolutionScreen({
  discrepancyId,
}: RouteParameters['discrepancyResolution']): ReactElement | null {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const [entry] = useState(() =>
    context.store.get(discrepancyHistoryAtom).find(({ row }) => row.id === discrepancyId),
  );
  const form = useEditorForm(resolutionSchema, { note: entry?.row.note ?? '' });
  if (entry === undefined) return null;
  const isOpen = entry.state === 'open';
  const isFlagged = context.store.get(reconciliationAtom(entry.claim.id))?.isFlagged === true;

  function handleResult(result: CommandResult, successTitle: string): void {
    if (!result.ok) return feedback.reportFormFailure(result, form);
    feedback.reportSuccess(successTitle);
    navigation.closeRoute();
  }

  const submitForm = form.handleSubmit(({ note = '' }) =>
    handleResult(
      resolveDiscrepancy(context, discrepancyId, note),
      isOpen ? 'Difference resolved' : 'Note saved',
    ),
  );

  async function confirmReopening(): Promise<void> {
    const isConfirmed =
      form.getValues('note').trim() === '' ||
      (await context.services.dialogs.requestConfirmation({
        title: 'Reopen this difference?',
        message: 'Your note is removed.',
        confirmLabel: 'Reopen',
        cancelLabel: 'Cancel',
        isDestructive: true,
      }));
    if (isConfirmed) handleResult(reopenDiscrepancy(context, discrepancyId), 'Difference reopened');
  }

  return (
    <FormScreen
      form={form}
      footer={<Button label={isOpen ? 'Mark as resolved' : 'Save note'} onPress={submitForm} />}
    >
      <Card>
        <Text variant="bodyStrong" role="heading">
          {getClaimTitle(entry.claim)}
        </Text>
        <DiscrepancyAmounts entry={entry} />
      </Card>
      <TextField
        form={form}
        name="note"
        label="Note"
        placeholder="How it was settled"
        hint={isOpen ? RESOLUTION_HINT : undefined}
        multiline
      />
      {!isOpen && entry.isLatest && isFlagged && (
        <Button variant="plain" label="Reopen" onPress={confirmReopening} />
      )}
    </FormScreen>
  );
}
