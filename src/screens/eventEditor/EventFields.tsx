import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { TimeField } from '../../components/form/TimeField';
import { EVENT_TYPE_LABELS } from '../../domain/format/labels';
import { toOptions } from '../../domain/format/toOptions';
import { type UserEventType, userEventTypeSchema } from '../../domain/records/timelineEvent';
import type { EventForm } from './eventForm';
import { PayeeField } from './PayeeField';

const TYPE_OPTIONS = toOptions(userEventTypeSchema.options, EVENT_TYPE_LABELS);

const SUMMARY_PLACEHOLDERS: Record<UserEventType, string> = {
  call: 'Who you spoke to and what was said',
  decision: 'What the insurer decided',
  payment: 'Optional',
  followUp: 'What to follow up on',
  note: 'Anything you want to remember',
};

export function EventFields({
  form,
  currency,
}: {
  form: EventForm;
  currency: string;
}): ReactElement {
  const type = useWatch({ control: form.control, name: 'type' });
  const dueDateField = (
    <DateField
      form={form}
      name="dueDate"
      label="Follow-up due date"
      hint="Optional. It shows under Up next until you tick it off."
      isClearable
    />
  );
  return (
    <>
      <ChoiceField form={form} name="type" label="Type" layout="segments" options={TYPE_OPTIONS} />
      {type === 'payment' && (
        <>
          <AmountField
            form={form}
            name="amountCents"
            label="Amount"
            currency={currency}
            isProminent
          />
          <PayeeField form={form} name="payee" />
        </>
      )}
      <TextField
        form={form}
        name="summary"
        label="Summary"
        placeholder={SUMMARY_PLACEHOLDERS[type]}
        multiline={type !== 'payment'}
      />
      {type === 'followUp' && dueDateField}
      <DateField form={form} name="date" label={type === 'followUp' ? 'Date added' : 'Date'} />
      <TimeField form={form} name="time" label="Time" />
      <TextField
        form={form}
        name="contactRef"
        label="Contact or reference"
        placeholder="Optional"
        autoCorrect={false}
      />
      {type !== 'followUp' && dueDateField}
    </>
  );
}
