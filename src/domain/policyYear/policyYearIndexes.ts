import type { CalendarDate } from '../dates/calendarDate';
import { getPolicyYearIndex } from '../reconciliation/policyYearRange';
import type { Claim } from '../records/claim';
import type { Policy } from '../records/policy';

/** Returns the index of the year that contains `date`, or of the policy's nearest year. */
export function getNearestYearIndex({ startDate, endDate }: Policy, date: CalendarDate): number {
  const clampedDate = endDate !== undefined && endDate < date ? endDate : date;
  return Math.max(0, getPolicyYearIndex(startDate, clampedDate));
}

/** Returns the index of the current year, or of a later year that has one of `claims`. */
export function getLastYearIndex(
  policy: Policy,
  claims: readonly Claim[],
  today: CalendarDate,
): number {
  let latestDate = today;
  claims.forEach((claim) => {
    if (claim.treatmentDate > latestDate) latestDate = claim.treatmentDate;
  });
  return getNearestYearIndex(policy, latestDate);
}
