import type { Claim } from '../records/claim';
import type { TimelineEvent } from '../records/timelineEvent';
import { findLatestAppeal } from '../status/statusHistory';

/** Stays true after the appeal's outcome, which owners often record before they update the lines. */
export function wasAppealed(claim: Claim, events: readonly TimelineEvent[]): boolean {
  return claim.status === 'appealed' || findLatestAppeal(events) !== undefined;
}
