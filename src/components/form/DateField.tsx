import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type CalendarDate, toCalendarDate, toLocalDate } from '../../domain/dates/calendarDate';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../hooks/useFormatter';
import { DateTimeBox } from './DateTimeBox';
import type { FieldProps } from './useField';

type DateFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, string> & {
  isClearable?: boolean;
  /** The date that applies while the field is empty. */
  fallbackDate?: CalendarDate;
};

/** A calendar date, or an empty string for none. */
export function DateField<Values extends FieldValues, Output>({
  fallbackDate,
  ...props
}: DateFieldProps<Values, Output>): ReactElement {
  const { clock } = useServices();
  const { formatDate } = useFormatter();
  return (
    <DateTimeBox
      mode="date"
      placeholder={fallbackDate === undefined ? 'Choose a date' : formatDate(fallbackDate)}
      hasFallback={fallbackDate !== undefined}
      formatValue={formatDate}
      toPickerDate={(value) =>
        toLocalDate(value || (fallbackDate ?? toCalendarDate(clock.getNow())))
      }
      fromPickerDate={toCalendarDate}
      {...props}
    />
  );
}
