import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A `YYYY-MM-DD` string. Calendar dates compare correctly with `<` and never pass through UTC. */
export type CalendarDate = string;

/** Returns the local calendar date of `date`. */
export function toCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the start of `calendarDate` in the local time zone. */
export function toLocalDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(calendarDate), dayCount));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}
