import { atom } from 'jotai/vanilla';

import type { CalendarDate } from '../../domain/dates/calendarDate';

/** The local calendar date. `loadStoredData` sets it, and `startTodayUpdates` keeps it current. */
export const todayAtom = atom<CalendarDate>('1970-01-01');
