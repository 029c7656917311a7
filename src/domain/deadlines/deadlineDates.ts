import { addCalendarDays, type CalendarDate } from '../dates/calendarDate';
import type { Claim } from '../records/claim';
import type { Policy } from '../records/policy';

/** The stored date, else `treatmentDate` plus the policy's filing window. */
export function getFilingDueDate(
  claim: Pick<Claim, 'treatmentDate' | 'filingDueDate'>,
  policy: Policy,
): CalendarDate | undefined {
  if (claim.filingDueDate !== undefined) return claim.filingDueDate;
  if (policy.filingWindowDays === undefined) return undefined;
  return addCalendarDays(claim.treatmentDate, policy.filingWindowDays);
}

/** The stored date, else `decisionDate` plus the policy's appeal window. */
export function getAppealDueDate(
  claim: Pick<Claim, 'decisionDate' | 'appealDueDate'>,
  policy: Policy,
): CalendarDate | undefined {
  if (claim.appealDueDate !== undefined) return claim.appealDueDate;
  if (claim.decisionDate === undefined || policy.appealWindowDays === undefined) return undefined;
  return addCalendarDays(claim.decisionDate, policy.appealWindowDays);
}
