import { type CalendarDate, toCalendarDate } from '../dates/calendarDate';
import { type FieldError, FUTURE_DATE_MESSAGE } from '../input/fieldError';
import type { Payee, UserEventType } from '../records/timelineEvent';

export type EventInput = {
  id: string;
  claimId: string;
  type: UserEventType;
  at: string;
  summary: string;
  contactRef?: string;
  /** Required for a payment, and ignored for any other type. */
  amountCents?: number;
  payee?: Payee;
  /** Makes the event a task, whatever its type. */
  dueDate?: CalendarDate;
};

const MISSING_SUMMARY_MESSAGES: Partial<Record<UserEventType, string>> = {
  call: 'Enter what was said',
  decision: 'Enter what the insurer decided',
  followUp: 'Enter what to follow up on',
  note: 'Enter your note',
};

export function validateEventInput(input: EventInput, today: CalendarDate): FieldError | undefined {
  if (input.type === 'payment' && input.amountCents === undefined) {
    return { fieldName: 'amountCents', message: 'Enter the amount paid' };
  }
  const missingSummaryMessage = MISSING_SUMMARY_MESSAGES[input.type];
  if (input.summary.trim() === '' && missingSummaryMessage !== undefined) {
    return { fieldName: 'summary', message: missingSummaryMessage };
  }
  if (toCalendarDate(new Date(input.at)) > today) {
    return { fieldName: 'date', message: FUTURE_DATE_MESSAGE };
  }
  return undefined;
}
