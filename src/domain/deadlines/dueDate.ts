import { type CalendarDate, countDaysBetween } from '../dates/calendarDate';
import { formatCount } from '../format/formatCount';

/** An evidence item or a timeline event. */
type Task = { dueDate?: CalendarDate; done: boolean };

export function isOverdue(task: Task, today: CalendarDate): boolean {
  return !task.done && task.dueDate !== undefined && task.dueDate < today;
}

/** `Overdue by 2 days`, `Today`, `Tomorrow` or `In 12 days`. */
export function describeDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return `Overdue by ${formatCount(-dayCount, 'day')}`;
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  return `In ${dayCount} days`;
}

/** `Overdue by 2 days`, `Due today`, `Due tomorrow` or `Due in 12 days`. */
export function describeDueState(dueDate: CalendarDate, today: CalendarDate): string {
  const description = describeDueDate(dueDate, today);
  return dueDate < today ? description : `Due ${description.toLowerCase()}`;
}

/** `today`, `yesterday` or `9 days ago`. `date` is not after `today`. */
export function describeElapsedDays(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return `${dayCount} days ago`;
}
