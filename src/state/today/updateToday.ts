import { toCalendarDate } from '../../domain/dates/calendarDate';
import type { CommandContext } from '../commandContext';
import { todayAtom } from './todayAtom';

export function updateToday({ store, services }: CommandContext): void {
  store.set(todayAtom, toCalendarDate(services.clock.getNow()));
}
