import type { TimelineEvent } from '../records/timelineEvent';

/** Whether the user can mark `event` done: a follow-up, or any event with a follow-up date. */
export function isTaskEvent(event: Pick<TimelineEvent, 'type' | 'dueDate'>): boolean {
  return event.type === 'followUp' || event.dueDate !== undefined;
}
