import type { CalendarDate } from '../dates/calendarDate';
import { type FieldError, FUTURE_DATE_MESSAGE } from '../input/fieldError';
import type { Pet } from '../records/pet';

export function validatePet(pet: Pet, today: CalendarDate): FieldError | undefined {
  if (pet.name === '') return { fieldName: 'name', message: 'Enter your pet’s name' };
  if (pet.birthDate !== undefined && pet.birthDate > today) {
    return { fieldName: 'birthDate', message: FUTURE_DATE_MESSAGE };
  }
  return undefined;
}
