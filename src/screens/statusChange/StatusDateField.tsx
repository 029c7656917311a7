import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DateField } from '../../components/form/DateField';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { StatusChangeForm } from './statusChangeForm';

export type DateShortcut = { label: string; date: CalendarDate };

type StatusDateFieldProps = {
  form: StatusChangeForm;
  name: 'submittedDate' | 'decisionDate';
  label: string;
  shortcuts: DateShortcut[];
};

/** A date field that offers `shortcuts` while it is empty. */
export function StatusDateField({ shortcuts, ...fieldProps }: StatusDateFieldProps): ReactElement {
  const { field } = useController({ control: fieldProps.form.control, name: fieldProps.name });
  return (
    <>
      <DateField {...fieldProps} />
      {field.value === '' && (
        <ChipRow>
          {shortcuts.map(({ label, date }) => (
            <Chip key={label} label={label} onPress={() => field.onChange(date)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}
