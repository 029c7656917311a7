import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { toCalendarDate } from '../../domain/dates/calendarDate';
import { toLocalDateTime, toTimeOfDay } from '../../domain/dates/timeOfDay';
import { useServices } from '../../services/ServicesContext';
import { useFormatter } from '../hooks/useFormatter';
import { DateTimeBox } from './DateTimeBox';
import type { FieldProps } from './useField';

/** A time of day as `HH:mm`. */
export function TimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output, string>,
): ReactElement {
  const { clock } = useServices();
  const { formatTime } = useFormatter();

  function toPickerDate(value: string): Date {
    const now = clock.getNow();
    return value === '' ? now : toLocalDateTime(toCalendarDate(now), value);
  }

  return (
    <DateTimeBox
      mode="time"
      placeholder="Choose a time"
      formatValue={(value) => formatTime(toPickerDate(value).toISOString())}
      toPickerDate={toPickerDate}
      fromPickerDate={toTimeOfDay}
      {...props}
    />
  );
}
