import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import { type CalendarDate, toCalendarDate, toLocalDate } from '../dates/calendarDate';
import type { PolicyYearRange } from '../reconciliation/policyYearRange';
import type { Reconciliation } from '../reconciliation/reconciliation';

export type MonthlyPayment = { monthStartDate: CalendarDate; paidCents: number };

/**
 * Returns one entry for each calendar month that `range` touches: 13 for a year that starts
 * mid-month. A payment counts in the month of its treatment, because the payment itself can arrive
 * after the year ends, and the months must add up to the year's total.
 */
export function sumMonthlyPayments(
  range: PolicyYearRange,
  yearReconciliations: readonly Reconciliation[],
): MonthlyPayment[] {
  const paidCentsByMonth = new Map<string, number>();
  yearReconciliations.forEach(({ claim, paidCents }) => {
    const month = claim.treatmentDate.slice(0, 7);
    paidCentsByMonth.set(month, (paidCentsByMonth.get(month) ?? 0) + paidCents);
  });

  const interval = { start: toLocalDate(range.startDate), end: toLocalDate(range.endDate) };
  return eachMonthOfInterval(interval)
    .map(toCalendarDate)
    .map((monthStartDate) => ({
      monthStartDate,
      paidCents: paidCentsByMonth.get(monthStartDate.slice(0, 7)) ?? 0,
    }));
}
