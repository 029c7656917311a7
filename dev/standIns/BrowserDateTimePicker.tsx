import type { ReactElement } from 'react';

import { toCalendarDate } from '../../src/domain/dates/calendarDate';
import { toTimeOfDay } from '../../src/domain/dates/timeOfDay';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import { parsePickerText } from '../../test/fakes/parsePickerText';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  function pickValue(text: string): void {
    if (text === '') return;
    onChange(parsePickerText(text, mode, value));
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
