import { validatePet } from '../../domain/pets/validatePet';
import type { Pet } from '../../domain/records/pet';
import { trimToUndefined } from '../../domain/text/trimToUndefined';
import type { CommandContext } from '../commandContext';
import { type CommandResult, rejectInput, requirePro, SUCCESS } from '../commandResult';
import { checkFreeLimit } from '../entitlement/checkFreeLimit';
import { runTransaction } from '../transaction/runTransaction';

export type PetInput = Omit<Pet, 'createdAt'>;

/** Creates or replaces the pet with `input.id`. */
export function savePet(context: CommandContext, input: PetInput): CommandResult {
  return runTransaction(context, (transaction) => {
    const storedPet = transaction.getRecord('pets', input.id);
    const pet: Pet = {
      ...input,
      name: input.name.trim(),
      species: trimToUndefined(input.species),
      breed: trimToUndefined(input.breed),
      createdAt: storedPet?.createdAt ?? transaction.now,
    };
    const error = validatePet(pet, transaction.today);
    if (error !== undefined) return rejectInput(error.message, error.fieldName);

    const limitFailure = storedPet ? undefined : checkFreeLimit(transaction, 'additionalPet');
    if (limitFailure !== undefined) return limitFailure;
    const hasNewPhoto = pet.photoUri !== undefined && pet.photoUri !== storedPet?.photoUri;
    if (hasNewPhoto && !transaction.isPro) return requirePro('attachments');

    transaction.putRecord('pets', pet);
    return SUCCESS;
  });
}
