import { toCalendarDate, toLocalDate } from '../../src/domain/dates/calendarDate';
import { toLocalDateTime } from '../../src/domain/dates/timeOfDay';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

/** `text` is `YYYY-MM-DD` in the `date` mode, and otherwise `HH:mm` on the day of `currentValue`. */
export function parsePickerText(
  text: string,
  mode: DateTimePickerProps['mode'],
  currentValue: Date,
): Date {
  return mode === 'date' ? toLocalDate(text) : toLocalDateTime(toCalendarDate(currentValue), text);
}
