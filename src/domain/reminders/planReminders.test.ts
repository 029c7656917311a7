import { addCalendarDays } from '../dates/calendarDate';
import type { DueItem } from '../deadlines/listDueItems';
import { planReminders } from './planReminders';

const NOW = new Date(2027, 0, 10, 12);

function createDueItem(overrides: Partial<DueItem> = {}): DueItem {
  return {
    kind: 'followUp',
    recordId: 'event-1',
    claimId: 'claim-1',
    title: 'Call about the $50.00 for the tumor',
    dueDate: '2027-01-20',
    ...overrides,
  };
}

function getTriggerTimes(items: DueItem[], now = NOW) {
  return planReminders(items, now).map((reminder) => reminder.triggerAt);
}

test('reminds of a follow-up at 9:00 on its due date', () => {
  expect(getTriggerTimes([createDueItem()])).toEqual([new Date(2027, 0, 20, 9)]);
});

test('reminds of a deadline a week before and on its due date', () => {
  expect(getTriggerTimes([createDueItem({ kind: 'appealDeadline' })])).toEqual([
    new Date(2027, 0, 13, 9),
    new Date(2027, 0, 20, 9),
  ]);
});

test('omits a reminder whose time has passed today', () => {
  expect(getTriggerTimes([createDueItem({ dueDate: '2027-01-10' })])).toEqual([]);
});

test('keeps a reminder for later on the same morning', () => {
  const items = [createDueItem({ dueDate: '2027-01-10' })];
  expect(getTriggerTimes(items, new Date(2027, 0, 10, 7))).toEqual([new Date(2027, 0, 10, 9)]);
});

test('merges items of one kind, claim and due date', () => {
  expect(
    planReminders([createDueItem(), createDueItem({ recordId: 'event-2' })], NOW),
  ).toHaveLength(1);
});

test('keeps the earliest 64 reminders', () => {
  const items = Array.from({ length: 100 }, (_, index) =>
    createDueItem({ dueDate: addCalendarDays('2027-01-11', 99 - index) }),
  );

  const triggerTimes = getTriggerTimes(items);

  expect(triggerTimes).toHaveLength(64);
  expect(triggerTimes.at(-1)).toEqual(new Date(2027, 2, 15, 9));
});

test('puts no text of the user in a reminder', () => {
  expect(planReminders([createDueItem()], NOW)).toMatchObject([
    { title: 'A follow-up is due today', body: 'Open the claim to see the details.' },
  ]);
});
