import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { toCalendarDate, toLocalDate } from '../../src/domain/dates/calendarDate';
import { toLocalDateTime } from '../../src/domain/dates/timeOfDay';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

/** An input named "<label> picker" that takes `YYYY-MM-DD` or `HH:mm`. */
export function FakeDateTimePicker({
  mode,
  label,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  function pickValue(text: string): void {
    onChange(mode === 'date' ? toLocalDate(text) : toLocalDateTime(toCalendarDate(value), text));
    onClose();
  }
  return <TextInput aria-label={`${label} picker`} onChangeText={pickValue} />;
}
