import type { CalendarDate } from '../dates/calendarDate';
import { type FieldError, FUTURE_DATE_MESSAGE } from '../input/fieldError';
import { isDecidedStatus } from '../reconciliation/reconciliation';
import type { Claim } from '../records/claim';

type StatusDates = Pick<Claim, 'status' | 'treatmentDate' | 'submittedDate' | 'decisionDate'>;

function validateSubmittedDate(claim: StatusDates, today: CalendarDate): string | undefined {
  if (claim.submittedDate === undefined) {
    return claim.status === 'draft' ? undefined : 'Enter the date you sent the claim';
  }
  if (claim.submittedDate < claim.treatmentDate) return 'Enter the treatment date or a later one';
  if (claim.submittedDate > today) return FUTURE_DATE_MESSAGE;
  return undefined;
}

function validateDecisionDate(claim: StatusDates, today: CalendarDate): string | undefined {
  if (claim.decisionDate === undefined) {
    return isDecidedStatus(claim.status) ? 'Enter the date of the insurer’s decision' : undefined;
  }
  if (claim.decisionDate < (claim.submittedDate ?? claim.treatmentDate)) {
    return 'Enter the day you sent the claim or a later one';
  }
  if (claim.decisionDate > today) return FUTURE_DATE_MESSAGE;
  return undefined;
}

/** Returns the first date that `claim.status` needs and lacks, or that is out of order. */
export function validateStatusDates(
  claim: StatusDates,
  today: CalendarDate,
): FieldError | undefined {
  const submittedMessage = validateSubmittedDate(claim, today);
  if (submittedMessage !== undefined) {
    return { fieldName: 'submittedDate', message: submittedMessage };
  }
  const decisionMessage = validateDecisionDate(claim, today);
  if (decisionMessage !== undefined) return { fieldName: 'decisionDate', message: decisionMessage };
  return undefined;
}
