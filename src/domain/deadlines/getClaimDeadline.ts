import type { CalendarDate } from '../dates/calendarDate';
import type { Reconciliation } from '../reconciliation/reconciliation';
import type { Policy } from '../records/policy';
import { isPaidOrDenied } from '../status/statusTransitions';
import { getAppealDueDate, getFilingDueDate } from './deadlineDates';

export type DeadlineKind = 'filingDeadline' | 'appealDeadline';

export type ClaimDeadline = { kind: DeadlineKind; dueDate: CalendarDate };

export const DEADLINE_LABELS: Record<DeadlineKind, string> = {
  filingDeadline: 'Last day to file',
  appealDeadline: 'Last day to appeal',
};

/** The facts about one claim that decide whether a deadline applies to it. */
export type DeadlineFacts = {
  reconciliation: Reconciliation;
  wasAppealed: boolean;
  hasOpenDifference: boolean;
};

function isAppealDeadlineShown(facts: DeadlineFacts): boolean {
  const { claim, diffCents, lineTotals } = facts.reconciliation;
  if (!isPaidOrDenied(claim.status)) return false;
  const isUnderpaid = facts.hasOpenDifference && diffCents < 0;
  if (claim.status !== 'denied' && !isUnderpaid && lineTotals.disputedLineCount === 0) return false;
  // The policy's window covers the first appeal. A further one needs a date from the user.
  return claim.appealDueDate !== undefined || !facts.wasAppealed;
}

/** Returns the deadline that applies to the claim in its current state, if it has one. */
export function getClaimDeadline(policy: Policy, facts: DeadlineFacts): ClaimDeadline | undefined {
  const { claim } = facts.reconciliation;
  if (claim.status === 'draft') {
    const dueDate = getFilingDueDate(claim, policy);
    return dueDate === undefined ? undefined : { kind: 'filingDeadline', dueDate };
  }
  const dueDate = isAppealDeadlineShown(facts) ? getAppealDueDate(claim, policy) : undefined;
  return dueDate === undefined ? undefined : { kind: 'appealDeadline', dueDate };
}
