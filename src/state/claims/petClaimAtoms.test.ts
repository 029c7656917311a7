import { createClaim, createPet, createPolicy } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { deletePolicy } from '../policies/deletePolicy';
import { savePolicy } from '../policies/savePolicy';
import { petClaimsAtom } from './petClaimAtoms';

function createContext() {
  return createTestContext({
    records: {
      pets: [createPet()],
      policies: [createPolicy(), createPolicy({ id: 'policy-2' })],
      claims: [
        createClaim({ id: 'october', treatmentDate: '2026-10-01' }),
        createClaim({ id: 'november', treatmentDate: '2026-11-01', policyId: 'policy-2' }),
        createClaim({ id: 'december', treatmentDate: '2026-12-01' }),
      ],
    },
  });
}

function listClaimIds({ store }) {
  return store.get(petClaimsAtom('pet-1')).map(({ id }) => id);
}

it('lists the claims of overlapping policies, latest treatment first', () => {
  expect(listClaimIds(createContext())).toEqual(['december', 'november', 'october']);
});

it('drops the claims of a deleted policy', () => {
  const context = createContext();
  listClaimIds(context);

  deletePolicy(context, 'policy-2');

  expect(listClaimIds(context)).toEqual(['december', 'october']);
});

it('keeps the same list after a rate is corrected', () => {
  const context = createContext();
  const claims = context.store.get(petClaimsAtom('pet-1'));

  const result = savePolicy(context, createPolicy({ ratePct: 70 }), { kind: 'correction' });

  expect(result.ok).toBe(true);
  expect(context.store.get(petClaimsAtom('pet-1'))).toBe(claims);
});
