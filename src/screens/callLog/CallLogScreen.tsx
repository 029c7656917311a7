import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { addCalendarDays } from '../../domain/dates/calendarDate';
import {
  createNoteSchema,
  optionalDateSchema,
  optionalLabelSchema,
} from '../../domain/input/textSchemas';
import { z } from '../../domain/zod';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { logCall } from '../../state/timeline/logCall';
import { todayAtom } from '../../state/today/todayAtom';
import { ShortcutDateField } from '../common/ShortcutDateField';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useEditorForm } from '../common/useEditorForm';
import { useRecordId } from '../common/useRecordId';

const callLogSchema = z.object({
  summary: createNoteSchema('Enter what was said'),
  contactRef: optionalLabelSchema,
  followUpDate: optionalDateSchema,
});

export function CallLogScreen({ claimId }: RouteParameters['callLog']): ReactElement {
  const context = useCommandContext();
  const navigation = useNavigation();
  const { reportSuccess, reportFormFailure } = useCommandFeedback();
  const today = useAtomValue(todayAtom);
  const callEventId = useRecordId();
  const followUpEventId = useRecordId();
  const form = useEditorForm(callLogSchema, { summary: '', contactRef: '', followUpDate: '' });

  const saveCall = form.handleSubmit((values) => {
    const result = logCall(context, { ...values, claimId, callEventId, followUpEventId });
    if (!result.ok) return reportFormFailure(result, form);
    reportSuccess('Call added to the timeline');
    navigation.closeRoute();
  });

  return (
    <FormScreen form={form} footer={<Button label="Save call" onPress={saveCall} />}>
      <TextField form={form} name="summary" label="What was said" multiline autoFocus />
      <TextField
        form={form}
        name="contactRef"
        label="Name or reference"
        hint="Who you spoke to, or the number they gave you."
        autoCorrect={false}
      />
      <ShortcutDateField
        form={form}
        name="followUpDate"
        label="Follow up on"
        isClearable
        shortcuts={[
          { label: 'In 3 days', date: addCalendarDays(today, 3) },
          { label: 'In a week', date: addCalendarDays(today, 7) },
          { label: 'In 2 weeks', date: addCalendarDays(today, 14) },
        ]}
      />
    </FormScreen>
  );
}
