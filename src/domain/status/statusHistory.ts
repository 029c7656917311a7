import type { TimelineEvent } from '../records/timelineEvent';
import { sortEvents } from '../timeline/sortEvents';

/** Returns the `statusChange` event that was recorded last, among one claim's `events`. */
export function findLatestStatusChange(
  events: readonly TimelineEvent[],
): TimelineEvent | undefined {
  let latestEvent: TimelineEvent | undefined;
  for (const event of events) {
    if (event.type !== 'statusChange') continue;
    if ((event.statusIndex ?? 0) >= (latestEvent?.statusIndex ?? 0)) latestEvent = event;
  }
  return latestEvent;
}

export function findLatestAppeal(events: readonly TimelineEvent[]): TimelineEvent | undefined {
  return findLatestStatusChange(events.filter((event) => event.nextStatus === 'appealed'));
}

export function hasPayment(events: readonly TimelineEvent[]): boolean {
  return events.some((event) => event.type === 'payment');
}

/** Returns the latest payment that no earlier decision accounts for: one since the latest appeal. */
export function findCurrentPayment(events: readonly TimelineEvent[]): TimelineEvent | undefined {
  const appealedAt = findLatestAppeal(events)?.at ?? '';
  return sortEvents(
    events.filter((event) => event.type === 'payment' && event.at >= appealedAt),
  ).at(-1);
}
