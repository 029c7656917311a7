import type { CalendarDate } from '../dates/calendarDate';
import { getAnniversary, getPolicyYearIndex } from '../reconciliation/policyYearRange';
import type { Policy } from '../records/policy';
import type { Formatter } from './formatter';

/** Names the deductible that a claim uses, such as `for the policy year from Sep 1, 2026`. */
export function describeDeductibleScope(
  { deductibleBasis, startDate }: Policy,
  treatmentDate: CalendarDate,
  { formatDate }: Formatter,
): string {
  const yearStartDate = getAnniversary(startDate, getPolicyYearIndex(startDate, treatmentDate));
  switch (deductibleBasis) {
    case 'policyYear':
      return `for the policy year from ${formatDate(yearStartDate)}`;
    case 'perCondition':
      return `for this condition in the policy year from ${formatDate(yearStartDate)}`;
    case 'perConditionLifetime':
      return 'for this condition';
  }
}
