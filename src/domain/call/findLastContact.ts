import type { TimelineEvent } from '../records/timelineEvent';

/** Returns the latest call or decision among `sortedEvents`, which are oldest first. */
export function findLastContact(sortedEvents: readonly TimelineEvent[]): TimelineEvent | undefined {
  return [...sortedEvents].reverse().find(({ type }) => type === 'call' || type === 'decision');
}
