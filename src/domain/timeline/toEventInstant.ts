import { type CalendarDate, toCalendarDate, toLocalDate } from '../dates/calendarDate';

/**
 * Returns the instant for an event of which only `date` is known: `now` on the current day, else
 * local noon, which stays on `date` in the most other time zones.
 */
export function toEventInstant(date: CalendarDate, now: string): string {
  if (date === toCalendarDate(new Date(now))) return now;
  return toLocalDate(date).toISOString();
}
