import { toCalendarDate } from '../../domain/dates/calendarDate';
import type { Formatter } from '../../domain/format/formatter';

/** `Jan 10, 2027, 9:41 AM`, in the local time zone. */
export function formatInstant(instant: string, { formatDate, formatTime }: Formatter): string {
  return `${formatDate(toCalendarDate(new Date(instant)))}, ${formatTime(instant)}`;
}
