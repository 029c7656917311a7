import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { Formatter } from '../../domain/format/formatter';
import { isWithinPolicyDates } from '../../domain/policies/policyDates';
import { getAnniversary, getPolicyYearIndex } from '../../domain/reconciliation/policyYearRange';
import type { Policy } from '../../domain/records/policy';
import type { DateShortcut } from '../common/ShortcutDateField';

/** Returns the anniversaries before and after `today` on which new terms can start. */
export function listRenewalShortcuts(
  policy: Policy,
  today: CalendarDate,
  { formatDate }: Formatter,
): DateShortcut[] {
  const { startDate, termChanges } = policy;
  const yearIndex = getPolicyYearIndex(startDate, today);
  const termsDates = [startDate, ...termChanges.map(({ effectiveDate }) => effectiveDate)];
  return [
    { name: 'Last renewal', date: getAnniversary(startDate, yearIndex) },
    { name: 'Next renewal', date: getAnniversary(startDate, yearIndex + 1) },
  ]
    .filter(({ date }) => isWithinPolicyDates(policy, date) && !termsDates.includes(date))
    .map(({ name, date }) => ({ label: `${name}, ${formatDate(date)}`, date }));
}
