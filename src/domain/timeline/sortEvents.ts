import type { TimelineEvent } from '../records/timelineEvent';
import { compareText } from '../text/compareText';

/** Sorts after every calendar date. */
const NO_DUE_DATE = '9999-12-31';

/** Orders events that share an instant by cause and effect. */
const TYPE_RANKS: Record<TimelineEvent['type'], number> = {
  statusChange: 0,
  decision: 1,
  payment: 2,
  call: 3,
  note: 4,
  followUp: 5,
};

function compareEvents(first: TimelineEvent, second: TimelineEvent): number {
  return (
    compareText(first.at, second.at) ||
    TYPE_RANKS[first.type] - TYPE_RANKS[second.type] ||
    (first.statusIndex ?? 0) - (second.statusIndex ?? 0)
  );
}

/** Returns a copy of `events`, oldest first. */
export function sortEvents(events: readonly TimelineEvent[]): TimelineEvent[] {
  return [...events].sort(compareEvents);
}

function isOpenFollowUp(event: TimelineEvent): boolean {
  return event.type === 'followUp' && !event.done;
}

function compareDueDates(first: TimelineEvent, second: TimelineEvent): number {
  return compareText(first.dueDate ?? NO_DUE_DATE, second.dueDate ?? NO_DUE_DATE);
}

/** Returns the open follow-ups by due date, then every other event, newest first. */
export function sortEventsForTimeline(events: readonly TimelineEvent[]): TimelineEvent[] {
  const newestFirst = sortEvents(events).reverse();
  const openFollowUps = newestFirst.filter(isOpenFollowUp).sort(compareDueDates);
  return [...openFollowUps, ...newestFirst.filter((event) => !isOpenFollowUp(event))];
}
