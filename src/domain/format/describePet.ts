import { differenceInMonths } from 'date-fns/differenceInMonths';

import { type CalendarDate, toLocalDate } from '../dates/calendarDate';
import type { Pet } from '../records/pet';
import { formatCount } from './formatCount';
import { joinDetails } from './joinDetails';

function describeAge(birthDate: CalendarDate, today: CalendarDate): string {
  const monthCount = differenceInMonths(toLocalDate(today), toLocalDate(birthDate));
  if (monthCount < 1) return 'Under a month';
  return monthCount < 12
    ? formatCount(monthCount, 'month')
    : formatCount(Math.floor(monthCount / 12), 'year');
}

/** Returns the line under a pet's name, such as `Beagle · 6 years`. */
export function describePet(pet: Pet, today: CalendarDate): string {
  return joinDetails(pet.breed ?? pet.species, pet.birthDate && describeAge(pet.birthDate, today));
}
