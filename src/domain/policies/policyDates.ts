import type { CalendarDate } from '../dates/calendarDate';
import type { Formatter } from '../format/formatter';
import type { Policy } from '../records/policy';

type PolicyDates = Pick<Policy, 'startDate' | 'endDate'>;

export function isWithinPolicyDates(
  { startDate, endDate }: PolicyDates,
  date: CalendarDate,
): boolean {
  return date >= startDate && (endDate === undefined || date <= endDate);
}

/** `starts on Sep 1, 2026`, or `runs from Sep 1, 2026 to Aug 31, 2027`. */
export function describePolicyDates(
  { startDate, endDate }: PolicyDates,
  { formatDate }: Formatter,
): string {
  if (endDate === undefined) return `starts on ${formatDate(startDate)}`;
  return `runs from ${formatDate(startDate)} to ${formatDate(endDate)}`;
}
