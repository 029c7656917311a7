import type { ReactElement } from 'react';

import { toCalendarDate, toLocalDate } from '../../src/domain/dates/calendarDate';
import { toLocalDateTime, toTimeOfDay } from '../../src/domain/dates/timeOfDay';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  function pickValue(text: string): void {
    if (text === '') return;
    onChange(mode === 'date' ? toLocalDate(text) : toLocalDateTime(toCalendarDate(value), text));
  }

  return (
    <input
      autoFocus
      className="date-time-input"
      type={mode}
      max={mode === 'date' ? '9999-12-31' : undefined}
      aria-label={`${label} picker`}
      defaultValue={mode === 'date' ? toCalendarDate(value) : toTimeOfDay(value)}
      onChange={(event) => pickValue(event.target.value)}
      onKeyDown={(event) => {
        if (event.key !== 'Enter') return;
        pickValue(event.currentTarget.value);
        onClose();
      }}
    />
  );
}
