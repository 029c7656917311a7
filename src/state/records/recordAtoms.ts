import { type Atom, atom } from 'jotai/vanilla';

import type { CollectionName, RecordTypes } from '../../domain/records/collections';
import { compareText } from '../../domain/text/compareText';
import { createAtomFamily } from './createAtomFamily';
import { listChildren } from './dataset';
import { committedStateAtom, datasetAtom } from './datasetAtom';
import { type ChildCollectionName, RELATIONS } from './relations';

export const metaAtom = atom((get) => get(committedStateAtom).meta);
export const collectionsAtom = atom((get) => get(datasetAtom).collections);

/** Each collection as a map by id. */
export const collectionAtoms = {
  pets: atom((get) => get(collectionsAtom).pets),
  policies: atom((get) => get(collectionsAtom).policies),
  claims: atom((get) => get(collectionsAtom).claims),
  invoiceLines: atom((get) => get(collectionsAtom).invoiceLines),
  timelineEvents: atom((get) => get(collectionsAtom).timelineEvents),
  evidenceItems: atom((get) => get(collectionsAtom).evidenceItems),
  discrepancies: atom((get) => get(collectionsAtom).discrepancies),
};

/** For an atom that reads the events or history rows of many claims. */
export const eventIndexAtom = atom((get) => get(datasetAtom).indexes.timelineEvents);
export const discrepancyIndexAtom = atom((get) => get(datasetAtom).indexes.discrepancies);

/** Oldest first. */
export const petsAtom = atom((get) =>
  Object.values(get(collectionAtoms.pets)).sort((first, second) =>
    compareText(first.createdAt, second.createdAt),
  ),
);
export const policiesAtom = atom((get) => Object.values(get(collectionAtoms.policies)));
export const claimsAtom = atom((get) => Object.values(get(collectionAtoms.claims)));

export const petAtom = createRecordAtomFamily('pets');
export const policyAtom = createRecordAtomFamily('policies');
export const claimAtom = createRecordAtomFamily('claims');
export const evidenceItemAtom = createRecordAtomFamily('evidenceItems');

/** Latest start date first. */
export const petPoliciesAtom = createChildrenAtomFamily('policies');
/** Earliest treatment first. */
export const policyClaimsAtom = createChildrenAtomFamily('claims');
export const claimLinesAtom = createChildrenAtomFamily('invoiceLines');
export const claimEvidenceAtom = createChildrenAtomFamily('evidenceItems');
/** Oldest first. */
export const claimDiscrepanciesAtom = createChildrenAtomFamily('discrepancies');

const policyRulesMapAtom = atom((get) => get(datasetAtom).policyRules);

// An atom that scans claims reads these instead of the policies, so that editing a note does not rerun it.
export const allPolicyRulesAtom = atom((get) =>
  [...get(policyRulesMapAtom).values()].sort(RELATIONS.policies.compare),
);
export const policyRulesAtom = createAtomFamily((get, policyId) =>
  get(policyRulesMapAtom).get(policyId),
);
export const petPolicyRulesAtom = createAtomFamily((get, petId) =>
  get(allPolicyRulesAtom).filter((policy) => policy.petId === petId),
);

function createRecordAtomFamily<Name extends CollectionName>(
  name: Name,
): (id: string) => Atom<RecordTypes[Name] | undefined> {
  return createAtomFamily((get, id) => get(collectionsAtom)[name][id]);
}

function createChildrenAtomFamily<Name extends ChildCollectionName>(
  name: Name,
): (parentId: string) => Atom<RecordTypes[Name][]> {
  return createAtomFamily((get, parentId) => listChildren(get(datasetAtom), name, parentId));
}
