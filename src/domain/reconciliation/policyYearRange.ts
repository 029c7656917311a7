import { addCalendarDays, type CalendarDate } from '../dates/calendarDate';
import type { Policy } from '../records/policy';

/** Both dates are inclusive. */
export type PolicyYearRange = { startDate: CalendarDate; endDate: CalendarDate };

function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/**
 * Returns the first day of the policy year at `yearIndex`. It works on the string because it runs
 * during reconciliation, where parsing with date-fns is too slow on Hermes.
 */
export function getAnniversary(startDate: CalendarDate, yearIndex: number): CalendarDate {
  const year = getYear(startDate) + yearIndex;
  const monthAndDay = startDate.slice(5);
  const isMissingLeapDay = monthAndDay === '02-29' && !isLeapYear(year);
  return `${String(year).padStart(4, '0')}-${isMissingLeapDay ? '02-28' : monthAndDay}`;
}

/** Returns 0 for a `date` in the first policy year, and a negative index before `startDate`. */
export function getPolicyYearIndex(startDate: CalendarDate, date: CalendarDate): number {
  const yearIndex = getYear(date) - getYear(startDate);
  return date < getAnniversary(startDate, yearIndex) ? yearIndex - 1 : yearIndex;
}

/** The range ends the day before the next anniversary, or on an earlier `policy.endDate`. */
export function getPolicyYearRange(policy: Policy, yearIndex: number): PolicyYearRange {
  const lastDay = addCalendarDays(getAnniversary(policy.startDate, yearIndex + 1), -1);
  return {
    startDate: getAnniversary(policy.startDate, yearIndex),
    endDate: policy.endDate !== undefined && policy.endDate < lastDay ? policy.endDate : lastDay,
  };
}
