import { addCalendarDays, type CalendarDate } from '../dates/calendarDate';
import type { Claim } from '../records/claim';
import type { Collections } from '../records/collections';
import type { Policy } from '../records/policy';
import { getEventTitle } from '../timeline/describeEvent';
import {
  DEADLINE_LABELS,
  type DeadlineKind,
  type DeadlineRecords,
  getClaimDeadline,
} from './getClaimDeadline';

export type DueItemKind = DeadlineKind | 'followUp' | 'evidence';

export type DueItem = {
  kind: DueItemKind;
  /** The id of the event or evidence item, or of the claim for a deadline. */
  recordId: string;
  claimId: string;
  title: string;
  dueDate: CalendarDate;
};

/** A missed deadline cannot be ticked off, so it leaves the list after this many days. */
const MISSED_DEADLINE_RETENTION_DAYS = 30;

type DeadlineRecordsLookup = (claim: Claim) => DeadlineRecords | undefined;

/** The earliest dates from which a policy's windows reach `minDueDate`. */
type WindowBounds = { minTreatmentDate?: CalendarDate; minDecisionDate?: CalendarDate };

function getWindowBounds(policy: Policy, minDueDate: CalendarDate): WindowBounds {
  const { filingWindowDays, appealWindowDays } = policy;
  return {
    minTreatmentDate: filingWindowDays ? addCalendarDays(minDueDate, -filingWindowDays) : undefined,
    minDecisionDate: appealWindowDays ? addCalendarDays(minDueDate, -appealWindowDays) : undefined,
  };
}

function isOnOrAfter(date: CalendarDate | undefined, minDate: CalendarDate | undefined): boolean {
  return date !== undefined && minDate !== undefined && date >= minDate;
}

/** Compares strings only, which spares old claims the date arithmetic at launch. */
function hasRecentDeadline(claim: Claim, bounds: WindowBounds, minDueDate: CalendarDate): boolean {
  if (claim.status === 'draft') {
    if (claim.filingDueDate !== undefined) return claim.filingDueDate >= minDueDate;
    return isOnOrAfter(claim.treatmentDate, bounds.minTreatmentDate);
  }
  if (claim.appealDueDate !== undefined) return claim.appealDueDate >= minDueDate;
  return isOnOrAfter(claim.decisionDate, bounds.minDecisionDate);
}

function listDeadlines(
  { policies, claims }: Collections,
  getDeadlineRecords: DeadlineRecordsLookup,
  today: CalendarDate,
): DueItem[] {
  const minDueDate = addCalendarDays(today, -MISSED_DEADLINE_RETENTION_DAYS);
  const boundsByPolicyId = new Map(
    Object.values(policies).map((policy) => [policy.id, getWindowBounds(policy, minDueDate)]),
  );
  const items: DueItem[] = [];
  Object.values(claims).forEach((claim) => {
    const policy = policies[claim.policyId];
    const bounds = boundsByPolicyId.get(claim.policyId);
    if (!policy || !bounds || !hasRecentDeadline(claim, bounds, minDueDate)) return;
    const records = getDeadlineRecords(claim);
    const deadline = records && getClaimDeadline(policy, records);
    if (deadline === undefined) return;
    const { kind, dueDate } = deadline;
    items.push({
      kind,
      dueDate,
      recordId: claim.id,
      claimId: claim.id,
      title: DEADLINE_LABELS[kind],
    });
  });
  return items;
}

function listOpenTasks({ timelineEvents, evidenceItems }: Collections): DueItem[] {
  const items: DueItem[] = [];
  Object.values(timelineEvents).forEach((event) => {
    const { id, claimId, dueDate } = event;
    if (dueDate === undefined || event.done) return;
    const eventTitle = getEventTitle(event);
    const title = event.type === 'followUp' ? eventTitle : `Follow up: ${eventTitle.toLowerCase()}`;
    items.push({ kind: 'followUp', recordId: id, claimId, title, dueDate });
  });
  Object.values(evidenceItems).forEach(({ id, claimId, title, dueDate, done }) => {
    if (dueDate === undefined || done) return;
    items.push({ kind: 'evidence', recordId: id, claimId, title, dueDate });
  });
  return items;
}

function compareDueDates(first: DueItem, second: DueItem): number {
  if (first.dueDate === second.dueDate) return 0;
  return first.dueDate < second.dueDate ? -1 : 1;
}

/** Returns the deadlines, open follow-ups and open evidence of every claim, earliest first. */
export function listDueItems(
  collections: Collections,
  getDeadlineRecords: DeadlineRecordsLookup,
  today: CalendarDate,
): DueItem[] {
  const deadlines = listDeadlines(collections, getDeadlineRecords, today);
  return deadlines.concat(listOpenTasks(collections)).sort(compareDueDates);
}
