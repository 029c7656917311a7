import { atom } from 'jotai/vanilla';

import { listSuggestions } from '../../domain/claims/listSuggestions';
import { sortLatestFirst } from '../../domain/claims/sortLatestFirst';
import { createAtomFamily } from '../records/createAtomFamily';
import { claimsAtom } from '../records/recordAtoms';
import { petClaimsAtom } from './petClaimAtoms';

/** The clinics of all pets, most recently visited first. */
export const clinicSuggestionsAtom = atom((get) =>
  listSuggestions(sortLatestFirst([...get(claimsAtom)]), 'clinic'),
);

/** The conditions of one pet, most recently treated first. */
export const conditionSuggestionsAtom = createAtomFamily((get, petId) =>
  listSuggestions(get(petClaimsAtom(petId)), 'condition'),
);
