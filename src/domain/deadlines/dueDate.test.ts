import { describeDueDate, describeDueState, describeElapsedDays, isOverdue } from './dueDate';

const TODAY = '2027-01-10';

test.each([
  ['2027-01-08', 'Overdue by 2 days'],
  ['2027-01-09', 'Overdue by 1 day'],
  ['2027-01-10', 'Today'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-22', 'In 12 days'],
  ['2027-04-10', 'In 90 days'],
])('describes the due date %s as "%s"', (dueDate, expectedText) => {
  expect(describeDueDate(dueDate, TODAY)).toBe(expectedText);
});

test.each([
  ['2027-01-09', 'Overdue by 1 day'],
  ['2027-01-11', 'Due tomorrow'],
])('describes the due state of %s as "%s"', (dueDate, expectedText) => {
  expect(describeDueState(dueDate, TODAY)).toBe(expectedText);
});

test.each([
  ['2027-01-10', 'today'],
  ['2027-01-09', 'yesterday'],
  ['2026-12-31', '10 days ago'],
])('describes the days since %s as "%s"', (date, expectedText) => {
  expect(describeElapsedDays(date, TODAY)).toBe(expectedText);
});

test.each([
  [{ dueDate: '2027-01-09', done: false }, true],
  [{ dueDate: '2027-01-09', done: true }, false],
  [{ dueDate: TODAY, done: false }, false],
  [{ done: false }, false],
])('reports whether %j is overdue', (task, expectedResult) => {
  expect(isOverdue(task, TODAY)).toBe(expectedResult);
});
