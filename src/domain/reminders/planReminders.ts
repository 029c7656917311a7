import { setHours } from 'date-fns/setHours';

import {
  addCalendarDays,
  type CalendarDate,
  toCalendarDate,
  toLocalDate,
} from '../dates/calendarDate';
import type { DueItem, DueItemKind } from '../deadlines/listDueItems';

export type PlannedReminder = {
  id: string;
  claimId: string;
  triggerAt: Date;
  title: string;
  body: string;
};

/** iOS keeps only this many pending notifications. */
const MAX_REMINDER_COUNT = 64;
const REMINDER_HOUR = 9;
const ADVANCE_NOTICE_DAYS = 7;

// These texts appear on the lock screen, so they are constants and never quote a record.
const REMINDER_BODY = 'Open the claim to see the details.';
const DUE_TODAY_TITLES: Record<DueItemKind, string> = {
  filingDeadline: 'Today is the last day to file a claim',
  appealDeadline: 'Today is the last day to appeal a claim',
  followUp: 'A follow-up is due today',
  evidence: 'An evidence item is due today',
};
const ADVANCE_NOTICE_TITLES: Partial<Record<DueItemKind, string>> = {
  filingDeadline: 'One week left to file a claim',
  appealDeadline: 'One week left to appeal a claim',
};

function createReminder(item: DueItem, date: CalendarDate, title: string): PlannedReminder {
  return {
    id: `${item.kind}-${item.claimId}-${date}`,
    claimId: item.claimId,
    triggerAt: setHours(toLocalDate(date), REMINDER_HOUR),
    title,
    body: REMINDER_BODY,
  };
}

/**
 * Returns the next reminders after `now`, earliest first. Items of one kind that are due on the
 * same day for the same claim share a reminder.
 */
export function planReminders(dueItems: readonly DueItem[], now: Date): PlannedReminder[] {
  const today = toCalendarDate(now);
  const remindersById = new Map<string, PlannedReminder>();
  for (const item of dueItems) {
    if (item.dueDate < today) continue;
    const dueReminder = createReminder(item, item.dueDate, DUE_TODAY_TITLES[item.kind]);
    remindersById.set(dueReminder.id, dueReminder);

    const noticeTitle = ADVANCE_NOTICE_TITLES[item.kind];
    if (noticeTitle === undefined) continue;
    const noticeDate = addCalendarDays(item.dueDate, -ADVANCE_NOTICE_DAYS);
    const notice = createReminder(item, noticeDate, noticeTitle);
    remindersById.set(notice.id, notice);
  }
  return [...remindersById.values()]
    .filter((reminder) => reminder.triggerAt > now)
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
