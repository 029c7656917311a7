import type { UseFormReturn } from 'react-hook-form';

import {
  createLabelSchema,
  optionalDateSchema,
  optionalLabelSchema,
} from '../../domain/input/textSchemas';
import type { Pet } from '../../domain/records/pet';
import { z } from '../../domain/zod';

export const petFormSchema = z.object({
  name: createLabelSchema('Enter your pet’s name'),
  species: optionalLabelSchema,
  breed: optionalLabelSchema,
  birthDate: optionalDateSchema,
  photoUri: optionalLabelSchema,
});

type PetFormValues = z.input<typeof petFormSchema>;

export type PetForm = UseFormReturn<PetFormValues, unknown, z.output<typeof petFormSchema>>;

export function toPetFormValues(pet: Pet | undefined): PetFormValues {
  return {
    name: pet?.name ?? '',
    species: pet?.species ?? '',
    breed: pet?.breed ?? '',
    birthDate: pet?.birthDate ?? '',
    photoUri: pet?.photoUri ?? '',
  };
}
