import { type CalendarDate, toCalendarDate } from '../dates/calendarDate';
import type { Formatter } from '../format/formatter';
import { joinDetails } from '../format/joinDetails';
import { EVENT_TYPE_LABELS } from '../format/labels';
import type { ClaimStatus } from '../records/claim';
import type { TimelineEvent } from '../records/timelineEvent';

export type EventDescription = {
  /** `Payment received`. A follow-up's title is its summary. */
  title: string;
  /** The local date of the event. */
  date: CalendarDate;
  /** `10:15 AM`, for calls and notes. */
  time?: string;
  /** `Ref 88-2041`, or an empty string. Holds no date of the event and no due date. */
  details: string;
  /** The user's summary, unless it is the title. */
  body?: string;
  /** Only for a payment. */
  amountCents?: number;
};

const STATUS_CHANGE_TITLES: Record<ClaimStatus, string> = {
  draft: 'Back to draft',
  submitted: 'Submitted',
  pending: 'Marked as pending',
  paid: 'Claim paid',
  denied: 'Claim denied',
  appealed: 'Appealed',
};

export function getEventDate(event: TimelineEvent): CalendarDate {
  return toCalendarDate(new Date(event.at));
}

export function getEventTitle(event: TimelineEvent): string {
  switch (event.type) {
    case 'statusChange':
      return event.nextStatus === undefined
        ? 'Status changed'
        : STATUS_CHANGE_TITLES[event.nextStatus];
    case 'payment':
      return event.payee === 'clinic' ? 'Payment to the clinic' : 'Payment received';
    case 'followUp':
      return event.summary || EVENT_TYPE_LABELS.followUp;
    default:
      return EVENT_TYPE_LABELS[event.type];
  }
}

/** Labels a bare code such as `88-2041`. A name or a phrase reads well as it is. */
function describeContactRef(contactRef: string): string {
  const isCode = /\d/.test(contactRef) && !contactRef.includes(' ');
  return isCode ? `Ref ${contactRef}` : contactRef;
}

/** Describes `event` in words that suit both the owner's screen and the appeal packet. */
export function describeEvent(event: TimelineEvent, formatter: Formatter): EventDescription {
  const isSummaryTitle = event.type === 'followUp' && event.summary !== '';
  const hasTime = event.type === 'call' || event.type === 'note';
  return {
    title: getEventTitle(event),
    date: getEventDate(event),
    time: hasTime ? formatter.formatTime(event.at) : undefined,
    details: joinDetails(
      isSummaryTitle ? EVENT_TYPE_LABELS.followUp : undefined,
      event.previousStatus === 'appealed' ? 'After the appeal' : undefined,
      event.contactRef && describeContactRef(event.contactRef),
    ),
    body: isSummaryTitle || event.summary === '' ? undefined : event.summary,
    amountCents: event.type === 'payment' ? event.amountCents : undefined,
  };
}
