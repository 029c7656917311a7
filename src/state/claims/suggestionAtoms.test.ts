import { createClaim, createPet, createPolicy } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { clinicSuggestionsAtom, conditionSuggestionsAtom } from './suggestionAtoms';

const records = {
  pets: [createPet(), createPet({ id: 'pet-2' })],
  policies: [createPolicy(), createPolicy({ id: 'policy-2', petId: 'pet-2' })],
  claims: [
    createClaim({ treatmentDate: '2026-10-01', clinic: 'maple vet', condition: 'Allergy' }),
    createClaim({
      id: 'claim-2',
      treatmentDate: '2026-11-01',
      clinic: 'Maple Vet',
      condition: 'Limp',
    }),
    createClaim({
      id: 'claim-3',
      policyId: 'policy-2',
      treatmentDate: '2026-12-01',
      clinic: 'Lakeside',
    }),
  ],
};

it('suggests each clinic once, in its latest spelling, latest first', () => {
  expect(createTestContext({ records }).store.get(clinicSuggestionsAtom)).toEqual([
    'Lakeside',
    'Maple Vet',
  ]);
});

it('suggests only the conditions of the given pet', () => {
  expect(createTestContext({ records }).store.get(conditionSuggestionsAtom('pet-1'))).toEqual([
    'Limp',
    'Allergy',
  ]);
});
