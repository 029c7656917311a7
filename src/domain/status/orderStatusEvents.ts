import type { TimelineEvent } from '../records/timelineEvent';
import { getEventDate } from '../timeline/describeEvent';

/**
 * Returns the `statusChange` events among `events`, with each `at` adjusted so that they sort in the
 * order of the changes. Only values that the user never entered move: a time of day, and the date
 * of the pending stage.
 */
export function orderStatusEvents(events: readonly TimelineEvent[]): TimelineEvent[] {
  const newestFirst = events
    .filter((event) => event.type === 'statusChange')
    .map((event) => ({ ...event }))
    .sort((first, second) => (second.statusIndex ?? 0) - (first.statusIndex ?? 0));

  newestFirst.forEach((event, index) => {
    const nextEvent = newestFirst[index - 1];
    if (nextEvent === undefined || event.at <= nextEvent.at) return;
    if (event.nextStatus === 'pending' || getEventDate(event) === getEventDate(nextEvent)) {
      event.at = nextEvent.at;
    } else if (nextEvent.nextStatus === 'pending') {
      nextEvent.at = event.at;
    }
  });
  return newestFirst;
}
