import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DateField } from '../../components/form/DateField';
import type { FieldProps } from '../../components/form/useField';
import type { CalendarDate } from '../../domain/dates/calendarDate';

export type DateShortcut = { label: string; date: CalendarDate };

type ShortcutDateFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  string
> & {
  shortcuts: DateShortcut[];
  isClearable?: boolean;
};

/** A date field that offers `shortcuts` while it is empty. */
export function ShortcutDateField<Values extends FieldValues, Output>({
  shortcuts,
  ...fieldProps
}: ShortcutDateFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control: fieldProps.form.control, name: fieldProps.name });
  return (
    <>
      <DateField {...fieldProps} />
      {field.value === '' && shortcuts.length > 0 && (
        <ChipRow>
          {shortcuts.map(({ label, date }) => (
            <Chip key={label} label={label} onPress={() => field.onChange(date)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}
