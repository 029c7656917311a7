import { atom } from 'jotai/vanilla';

import { listSuggestions } from '../../domain/claims/listSuggestions';
import { compareClaims } from '../../domain/reconciliation/compareClaims';
import { createAtomFamily } from '../records/createAtomFamily';
import { claimsAtom, petClaimsAtom } from '../records/recordAtoms';

/** The clinics of all pets, most recently visited first. */
export const clinicSuggestionsAtom = atom((get) =>
  listSuggestions([...get(claimsAtom)].sort(compareClaims).reverse(), 'clinic'),
);

/** The conditions of one pet, most recently treated first. */
export const conditionSuggestionsAtom = createAtomFamily((get, petId) =>
  listSuggestions(get(petClaimsAtom(petId)), 'condition'),
);
