import type { CalendarDate } from '../dates/calendarDate';
import { CLAIM_STATUS_LABELS } from '../format/labels';
import { type FieldError, FUTURE_DATE_MESSAGE } from '../input/fieldError';
import type { Claim } from '../records/claim';
import type { TimelineEvent } from '../records/timelineEvent';
import { getEventDate } from '../timeline/describeEvent';
import { applyStatusToClaim } from './applyStatusToClaim';
import type { StatusChangeInput } from './statusChangeInput';
import { findLatestAppeal, hasPayment } from './statusHistory';
import { canChangeStatus, isPaidOrDenied } from './statusTransitions';
import { validateStatusDates } from './validateStatusDates';

function validateAppeal(
  claim: Claim,
  appealDate: CalendarDate,
  today: CalendarDate,
): FieldError | undefined {
  if (appealDate > today) return { fieldName: 'appealDate', message: FUTURE_DATE_MESSAGE };
  if (claim.decisionDate !== undefined && appealDate < claim.decisionDate) {
    return { fieldName: 'appealDate', message: 'Enter the day of the decision or a later one' };
  }
  return undefined;
}

function validateDecision(
  claim: Claim,
  events: readonly TimelineEvent[],
  input: StatusChangeInput,
): FieldError | undefined {
  const { decisionDate, appealDueDate } = input;
  if (decisionDate === undefined) return undefined;

  const appeal = findLatestAppeal(events);
  if (appeal !== undefined && decisionDate < getEventDate(appeal)) {
    return { fieldName: 'decisionDate', message: 'Enter the day you appealed or a later one' };
  }
  if (claim.status === 'denied' && decisionDate < (claim.decisionDate ?? decisionDate)) {
    return { fieldName: 'decisionDate', message: 'Enter the day of the denial or a later one' };
  }
  if (input.nextStatus === 'paid' && input.paidCents === undefined && !hasPayment(events)) {
    return { fieldName: 'paidCents', message: 'Enter the amount paid, or 0 if nothing was paid' };
  }
  if (appealDueDate !== undefined && appealDueDate < decisionDate) {
    return { fieldName: 'appealDueDate', message: 'Enter the day of the decision or a later one' };
  }
  return undefined;
}

/** Runs the checks of the change to `input.nextStatus` and of every status that it skips. */
export function validateStatusChange(
  claim: Claim,
  events: readonly TimelineEvent[],
  input: StatusChangeInput,
  today: CalendarDate,
): FieldError | undefined {
  if (!canChangeStatus(claim.status, input.nextStatus)) {
    const statusLabel = CLAIM_STATUS_LABELS[claim.status];
    const nextStatusLabel = CLAIM_STATUS_LABELS[input.nextStatus];
    return {
      fieldName: 'status',
      message: `A claim can’t move from ${statusLabel} to ${nextStatusLabel}`,
    };
  }
  const dateError = validateStatusDates(applyStatusToClaim(claim, input), today);
  if (dateError !== undefined) return dateError;
  if (input.nextStatus === 'appealed') {
    return validateAppeal(claim, input.appealDate ?? today, today);
  }
  return isPaidOrDenied(input.nextStatus) ? validateDecision(claim, events, input) : undefined;
}
