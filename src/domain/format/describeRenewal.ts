import type { CalendarDate } from '../dates/calendarDate';
import { getAnniversary, getPolicyYearIndex } from '../reconciliation/policyYearRange';
import type { Policy } from '../records/policy';
import type { Formatter } from './formatter';

/** Returns the policy's next date after `today`, such as `Renews Sep 1`, or the date it ended. */
export function describeRenewal(policy: Policy, today: CalendarDate, formatter: Formatter): string {
  const { startDate, endDate } = policy;
  if (today < startDate) return `Starts ${formatter.formatShortDate(startDate, today)}`;
  const renewalDate = getAnniversary(startDate, getPolicyYearIndex(startDate, today) + 1);
  if (endDate === undefined || endDate >= renewalDate)
    return `Renews ${formatter.formatShortDate(renewalDate, today)}`;
  return `${endDate < today ? 'Ended' : 'Ends'} ${formatter.formatShortDate(endDate, today)}`;
}
