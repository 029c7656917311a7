import { createPet } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { requirePro, SUCCESS } from '../commandResult';
import { isFreeLimitReachedAtom } from '../entitlement/checkFreeLimit';
import { petsAtom } from '../records/recordAtoms';
import { deletePet } from './deletePet';
import { savePet } from './savePet';

it('trims text and omits blank fields', () => {
  const context = createTestContext();

  savePet(context, { id: 'pet-1', name: ' Biscuit ', species: 'Dog\n', breed: ' ' });

  const createdAt = context.services.clock.now.toISOString();
  expect(context.store.get(petsAtom)).toEqual([
    { id: 'pet-1', name: 'Biscuit', species: 'Dog', createdAt },
  ]);
});

it.each([
  [{ name: '  ' }, 'name', 'Enter your pet’s name'],
  [{ birthDate: '2027-01-11' }, 'birthDate', 'Enter today or an earlier date'],
  [{ birthDate: '2026-02-30' }, 'birthDate', 'Enter a valid date'],
])('refuses %j', (overrides, fieldName, message) => {
  expect(savePet(createTestContext(), createPet(overrides))).toMatchObject({ fieldName, message });
});

it('allows a second pet on Pro', () => {
  const context = createTestContext({ isPro: true, records: { pets: [createPet()] } });

  expect(savePet(context, { id: 'pet-2', name: 'Juniper' })).toEqual(SUCCESS);
});

describe('on the free tier', () => {
  it('refuses a second pet', () => {
    const context = createTestContext({ records: { pets: [createPet()] } });

    expect(savePet(context, { id: 'pet-2', name: 'Juniper' })).toEqual(requirePro('additionalPet'));
  });

  it('frees the limit when the pet is deleted', () => {
    const context = createTestContext({ records: { pets: [createPet()] } });

    deletePet(context, 'pet-1');

    expect(context.store.get(isFreeLimitReachedAtom('additionalPet'))).toBe(false);
  });

  it('refuses a new photo', () => {
    expect(savePet(createTestContext(), createPet({ photoUri: 'photo.jpg' }))).toEqual(
      requirePro('attachments'),
    );
  });

  it('edits a pet beyond the limit that has a photo', () => {
    const secondPet = createPet({ id: 'pet-2', photoUri: 'photo.jpg' });
    const context = createTestContext({ records: { pets: [createPet(), secondPet] } });

    expect(savePet(context, { ...secondPet, name: 'Juniper' })).toEqual(SUCCESS);
  });
});
