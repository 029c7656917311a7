import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { EVENT_TYPE_LABELS } from '../../domain/format/labels';
import type { TimelineEvent } from '../../domain/records/timelineEvent';
import { canChangeStatus } from '../../domain/status/statusTransitions';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { type ClaimBundle, claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { deleteEvent, restoreEvent } from '../../state/timeline/deleteEvent';
import { saveEvent } from '../../state/timeline/saveEvent';
import { undoOfferAtom } from '../claimDetail/undoOfferAtom';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useEditorForm } from '../common/useEditorForm';
import { useRecordId } from '../common/useRecordId';
import { EventFields } from './EventFields';
import { createEventSchema, toEventValues } from './eventForm';

export function EventEditorScreen({
  claimId,
  eventId,
}: RouteParameters['eventEditor']): ReactElement | null {
  const { store } = useCommandContext();
  const [bundle] = useState(() => store.get(claimBundleAtom(claimId)));
  if (bundle === undefined) return null;
  const event = bundle.events.find(({ id }) => id === eventId);
  return <EventEditor bundle={bundle} event={event} />;
}

/** `bundle` and `event` are as they were when the editor opened. */
type EventEditorProps = { bundle: ClaimBundle; event?: TimelineEvent };

function EventEditor({ bundle, event }: EventEditorProps): ReactElement {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const id = useRecordId(event?.id);
  const { clock, locale } = context.services;
  const [initialAt] = useState(() => (event === undefined ? clock.getNow() : new Date(event.at)));
  const form = useEditorForm(
    createEventSchema(initialAt, locale.decimalSeparator),
    toEventValues(event, initialAt, locale.decimalSeparator),
  );

  const submitForm = form.handleSubmit((values) => {
    const { id: claimId, status } = bundle.claim;
    const result = saveEvent(context, { ...values, id, claimId });
    if (!result.ok) return feedback.reportFormFailure(result, form);
    feedback.reportSuccess(`${EVENT_TYPE_LABELS[values.type]} saved`);

    const isNewPayment = values.type === 'payment' && event?.type !== 'payment';
    if (!isNewPayment || !canChangeStatus(status, 'paid')) return navigation.closeRoute();
    navigation.replaceRoute({ name: 'statusChange', claimId, nextStatus: 'paid' });
  });

  function deleteWithUndo(): void {
    const result = deleteEvent(context, id);
    if (!result.ok) return feedback.reportFailure(result);
    feedback.reportSuccess();
    context.store.set(undoOfferAtom, {
      message: 'Event deleted',
      undoAction: () => restoreEvent(context, result.value),
    });
    navigation.closeRoute();
  }

  return (
    <FormScreen form={form} footer={<Button label="Save event" onPress={submitForm} />}>
      <EventFields form={form} currency={bundle.policy.currency} />
      {event && <Button variant="plainDestructive" label="Delete event" onPress={deleteWithUndo} />}
    </FormScreen>
  );
}
