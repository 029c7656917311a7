import { addCalendarDays, countDaysBetween, toCalendarDate, toLocalDate } from './calendarDate';

test.each([
  [0, 0],
  [23, 59],
])('takes the calendar date of %i:%i from local time', (hours, minutes) => {
  expect(toCalendarDate(new Date(2026, 2, 14, hours, minutes))).toBe('2026-03-14');
});

test('reads a calendar date as local noon on that day', () => {
  expect(toLocalDate('2026-03-14')).toEqual(new Date(2026, 2, 14, 12));
});

test('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2026-03-01', '2026-04-01')).toBe(31);
});
