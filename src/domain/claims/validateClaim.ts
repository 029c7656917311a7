import type { CalendarDate } from '../dates/calendarDate';
import type { Formatter } from '../format/formatter';
import type { FieldError } from '../input/fieldError';
import { isConditionRequired } from '../policies/isConditionRequired';
import { describePolicyDates, isWithinPolicyDates } from '../policies/policyDates';
import type { Claim } from '../records/claim';
import type { Policy } from '../records/policy';
import { validateStatusDates } from '../status/validateStatusDates';

/** Returns the first rule that `claim` breaks on `policy`. */
export function validateClaim(
  claim: Claim,
  policy: Policy,
  today: CalendarDate,
  formatter: Formatter,
): FieldError | undefined {
  if (!isWithinPolicyDates(policy, claim.treatmentDate)) {
    const message = `Enter a date within this policy, which ${describePolicyDates(policy, formatter)}`;
    return { fieldName: 'treatmentDate', message };
  }
  if (claim.condition === undefined && isConditionRequired(policy)) {
    const message = 'Enter the condition. This policy has a deductible or a limit for each one.';
    return { fieldName: 'condition', message };
  }
  return validateStatusDates(claim, today) ?? validateDueDates(claim);
}

function validateDueDates(claim: Claim): FieldError | undefined {
  const { status, treatmentDate, decisionDate, filingDueDate, appealDueDate } = claim;
  // Only a draft shows its filing deadline, so only there can the user correct it.
  if (status === 'draft' && filingDueDate !== undefined && filingDueDate < treatmentDate) {
    return { fieldName: 'filingDueDate', message: 'Enter the treatment date or a later one' };
  }
  if (appealDueDate !== undefined && decisionDate !== undefined && appealDueDate < decisionDate) {
    return { fieldName: 'appealDueDate', message: 'Enter the day of the decision or a later one' };
  }
  return undefined;
}
