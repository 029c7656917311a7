import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

/** A `YYYY-MM-DD` string. Calendar dates compare correctly with `<` and never pass through UTC. */
export type CalendarDate = string;

/** Returns the local calendar date of `date`. */
export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

/**
 * Returns noon on `calendarDate` in the local time zone. Where daylight saving time skips midnight,
 * Hermes resolves that midnight to the previous day.
 */
export function toLocalDate(calendarDate: CalendarDate): Date {
  // A date with a time and no offset is local. On Hermes this is many times faster than `parseISO`.
  return new Date(`${calendarDate}T12:00:00`);
}

// Each save derives the same deadlines again, and local-time arithmetic is slow on Hermes.
const addedDatesByArguments = new Map<string, CalendarDate>();

export function addCalendarDays(calendarDate: CalendarDate, dayCount: number): CalendarDate {
  const key = `${calendarDate} ${dayCount}`;
  let addedDate = addedDatesByArguments.get(key);
  if (addedDate === undefined) {
    addedDate = toCalendarDate(addDays(toLocalDate(calendarDate), dayCount));
    addedDatesByArguments.set(key, addedDate);
  }
  return addedDate;
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}
