import { toCalendarDate } from '../dates/calendarDate';
import type { Formatter } from './formatter';

/** `Jan 10, 2027, 9:41 AM`, in the local time zone. */
export function formatInstant(instant: string, { formatDate, formatTime }: Formatter): string {
  return `${formatDate(toCalendarDate(new Date(instant)))}, ${formatTime(instant)}`;
}
