import type { TimelineEvent } from '../records/timelineEvent';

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
  if (first.at !== second.at) return first.at < second.at ? -1 : 1;
  return (
    TYPE_RANKS[first.type] - TYPE_RANKS[second.type] ||
    (first.statusIndex ?? 0) - (second.statusIndex ?? 0)
  );
}

/** Returns a copy of `events`, oldest first. */
export function sortEvents(events: readonly TimelineEvent[]): TimelineEvent[] {
  return [...events].sort(compareEvents);
}
