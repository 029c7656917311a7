import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from './calendarDate';

/** Returns the local time of `date` as `HH:mm`. */
export function toTimeOfDay(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

export function toLocalDateTime(calendarDate: CalendarDate, timeOfDay: string): Date {
  return parseISO(`${calendarDate}T${timeOfDay}`);
}
