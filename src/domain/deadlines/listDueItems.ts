import { addCalendarDays, type CalendarDate } from '../dates/calendarDate';
import type { Claim } from '../records/claim';
import type { EvidenceItem } from '../records/evidenceItem';
import type { Policy } from '../records/policy';
import type { TimelineEvent } from '../records/timelineEvent';
import { getEventTitle } from '../timeline/describeEvent';
import { type ClaimDeadline, DEADLINE_LABELS, type DeadlineKind } from './getClaimDeadline';

export type DueItemKind = DeadlineKind | 'followUp' | 'evidence';

export type DueItem = {
  kind: DueItemKind;
  /** The id of the event or evidence item, or of the claim for a deadline. */
  recordId: string;
  claimId: string;
  title: string;
  dueDate: CalendarDate;
};

/** A missed deadline cannot be marked done, so it leaves the list after this many days. */
export const MISSED_DEADLINE_RETENTION_DAYS = 30;

function isOnOrAfter(date: CalendarDate | undefined, minDate: CalendarDate | undefined): boolean {
  return date !== undefined && minDate !== undefined && date >= minDate;
}

/** Compares strings only, which avoids date arithmetic for old claims at launch. */
function listClaimsWithRecentDeadline(
  policy: Policy,
  claims: readonly Claim[],
  today: CalendarDate,
): Claim[] {
  const { filingWindowDays, appealWindowDays } = policy;
  const minDueDate = addCalendarDays(today, -MISSED_DEADLINE_RETENTION_DAYS);
  const minTreatmentDate = filingWindowDays
    ? addCalendarDays(minDueDate, -filingWindowDays)
    : undefined;
  const minDecisionDate = appealWindowDays
    ? addCalendarDays(minDueDate, -appealWindowDays)
    : undefined;
  return claims.filter((claim) => {
    if (claim.status === 'draft') {
      if (claim.filingDueDate !== undefined) return claim.filingDueDate >= minDueDate;
      return isOnOrAfter(claim.treatmentDate, minTreatmentDate);
    }
    if (claim.appealDueDate !== undefined) return claim.appealDueDate >= minDueDate;
    return isOnOrAfter(claim.decisionDate, minDecisionDate);
  });
}

/** `getDeadline` is called only for the `claims` of `policy` whose deadline would be listed. */
export function listDueDeadlines(
  policy: Policy,
  claims: readonly Claim[],
  getDeadline: (claimId: string) => ClaimDeadline | undefined,
  today: CalendarDate,
): DueItem[] {
  return listClaimsWithRecentDeadline(policy, claims, today).flatMap(({ id }) => {
    const deadline = getDeadline(id);
    if (deadline === undefined) return [];
    const { kind, dueDate } = deadline;
    return { kind, dueDate, recordId: id, claimId: id, title: DEADLINE_LABELS[kind] };
  });
}

export function listDueFollowUps(events: readonly TimelineEvent[]): DueItem[] {
  const items: DueItem[] = [];
  events.forEach((event) => {
    const { id, claimId, dueDate } = event;
    if (dueDate === undefined || event.done) return;
    const eventTitle = getEventTitle(event);
    const title = event.type === 'followUp' ? eventTitle : `Follow up: ${eventTitle.toLowerCase()}`;
    items.push({ kind: 'followUp', recordId: id, claimId, title, dueDate });
  });
  return items;
}

export function listDueEvidence(evidenceItems: readonly EvidenceItem[]): DueItem[] {
  const items: DueItem[] = [];
  evidenceItems.forEach(({ id, claimId, title, dueDate, done }) => {
    if (dueDate === undefined || done) return;
    items.push({ kind: 'evidence', recordId: id, claimId, title, dueDate });
  });
  return items;
}
