import { atom } from 'jotai/vanilla';

import { joinDetails } from '../../domain/format/joinDetails';
import { petPoliciesAtom, petsAtom } from '../../state/records/recordAtoms';

/** Every policy, with a label that names its pet. */
export const policyOptionsAtom = atom((get) =>
  get(petsAtom).flatMap((pet) =>
    get(petPoliciesAtom(pet.id)).map((policy) => ({
      policy,
      value: policy.id,
      label: joinDetails(pet.name, policy.insurer),
      description: joinDetails(policy.policyNumber, `Since ${policy.startDate.slice(0, 4)}`),
    })),
  ),
);
