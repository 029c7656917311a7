import { useAtomValue } from 'jotai/react';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { CLAIM_STATUS_LABELS } from '../../domain/format/labels';
import type { ClaimStatus } from '../../domain/records/claim';
import { findCurrentPayment, findLatestAppeal } from '../../domain/status/statusHistory';
import { isPaidOrDenied } from '../../domain/status/statusTransitions';
import { useRequestClose } from '../../navigation/dismissGuard';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { type ClaimBundle, claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { claimAtom } from '../../state/records/recordAtoms';
import { changeClaimStatus } from '../../state/status/changeClaimStatus';
import { todayAtom } from '../../state/today/todayAtom';
import { type DateShortcut, ShortcutDateField } from '../common/ShortcutDateField';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useEditorForm } from '../common/useEditorForm';
import { AppealDeadlineField } from './AppealDeadlineField';
import { CoverLinesField } from './CoverLinesField';
import { DenialFields } from './DenialFields';
import { PaidFields } from './PaidFields';
import { createStatusChangeSchema, toStatusChangeValues } from './statusChangeForm';
import { StatusTransitionRow } from './StatusTransitionRow';

export function StatusChangeScreen({
  claimId,
  nextStatus,
}: RouteParameters['statusChange']): ReactElement | null {
  const context = useCommandContext();
  // Read once, so that the form keeps its fields while it closes after the change.
  const [bundle] = useState(() => context.store.get(claimBundleAtom(claimId)));
  return bundle === undefined ? null : (
    <StatusChangeEditor bundle={bundle} nextStatus={nextStatus} />
  );
}

function listSubmissionShortcuts(treatmentDate: CalendarDate, today: CalendarDate): DateShortcut[] {
  const shortcuts = [{ label: 'Sent today', date: today }];
  if (treatmentDate < today) shortcuts.push({ label: 'On the treatment day', date: treatmentDate });
  return shortcuts;
}

type StatusChangeEditorProps = { bundle: ClaimBundle; nextStatus: ClaimStatus };

function StatusChangeEditor({ bundle, nextStatus }: StatusChangeEditorProps): ReactElement {
  const { claim, policy, events } = bundle;
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const requestClose = useRequestClose();
  const today = useAtomValue(todayAtom);
  const form = useEditorForm(
    createStatusChangeSchema(nextStatus, context.services.locale.decimalSeparator),
    toStatusChangeValues(bundle, nextStatus, today),
  );
  const statusWord = CLAIM_STATUS_LABELS[nextStatus].toLowerCase();
  const isPaymentOffer = nextStatus === 'paid' && findCurrentPayment(events) !== undefined;

  const submitForm = form.handleSubmit((input) => {
    // The second tap of a double tap finds the status already changed.
    if (context.store.get(claimAtom(claim.id))?.status === nextStatus)
      return navigation.closeRoute();
    const result = changeClaimStatus(context, claim.id, input);
    if (!result.ok) return feedback.reportFormFailure(result, form);
    feedback.reportSuccess(`Marked as ${statusWord}`);
    navigation.closeRoute();
  });

  return (
    <FormScreen
      form={form}
      footer={
        <ButtonRow>
          {isPaymentOffer && <Button variant="secondary" label="Not yet" onPress={requestClose} />}
          <Button label={`Mark as ${statusWord}`} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <StatusTransitionRow status={claim.status} nextStatus={nextStatus} />
      {nextStatus === 'paid' && <PaidFields form={form} bundle={bundle} />}
      {claim.status === 'draft' && (
        <ShortcutDateField
          form={form}
          name="submittedDate"
          label="Submitted date"
          shortcuts={listSubmissionShortcuts(claim.treatmentDate, today)}
        />
      )}
      {isPaidOrDenied(nextStatus) && (
        <ShortcutDateField
          form={form}
          name="decisionDate"
          label="Decision date"
          shortcuts={[{ label: 'Decided today', date: today }]}
        />
      )}
      {nextStatus === 'appealed' && (
        <DateField
          form={form}
          name="appealDate"
          label="Appeal date"
          hint="The day you sent your appeal to the insurer."
        />
      )}
      {nextStatus === 'paid' && <CoverLinesField form={form} bundle={bundle} />}
      {nextStatus === 'denied' && <DenialFields form={form} bundle={bundle} />}
      {nextStatus === 'denied' && (
        <AppealDeadlineField
          form={form}
          policy={policy}
          wasAppealed={findLatestAppeal(events) !== undefined}
        />
      )}
    </FormScreen>
  );
}
