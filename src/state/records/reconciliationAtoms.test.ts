import { createClaim, createLine, createPet, createPolicy } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { saveLine } from '../lines/saveLine';
import { savePet } from '../pets/savePet';
import { savePolicy } from '../policies/savePolicy';
import { saveEvent } from '../timeline/saveEvent';
import {
  claimBundleAtom,
  policyReconciliationsAtom,
  reconciliationAtom,
} from './reconciliationAtoms';

// claim-1 meets the 250.00 deductible. claim-2 follows it, and claim-3 is on another policy.
function createContext() {
  return createTestContext({
    records: {
      pets: [createPet()],
      policies: [createPolicy(), createPolicy({ id: 'policy-2' })],
      claims: [
        createClaim(),
        createClaim({ id: 'claim-2', treatmentDate: '2026-11-01' }),
        createClaim({ id: 'claim-3', policyId: 'policy-2' }),
      ],
      invoiceLines: [createLine()],
    },
  });
}

function listNotifiedClaimIds(context, runCommand) {
  const claimIds = [];
  for (const claimId of ['claim-1', 'claim-2', 'claim-3']) {
    context.store.sub(claimBundleAtom(claimId), () => claimIds.push(claimId));
  }
  runCommand();
  return claimIds.sort();
}

it('notifies only the edited claim when the deductible left for the next one is unchanged', () => {
  const context = createContext();

  const claimIds = listNotifiedClaimIds(context, () =>
    saveLine(context, createLine({ billedCents: 50_000 })),
  );

  expect(claimIds).toEqual(['claim-1']);
});

it('notifies a later claim of the policy when its remaining deductible changes', () => {
  const context = createContext();

  const claimIds = listNotifiedClaimIds(context, () =>
    saveLine(context, createLine({ billedCents: 10_000 })),
  );

  expect(claimIds).toEqual(['claim-1', 'claim-2']);
});

it('recalculates no claim after a policy edit that leaves the terms unchanged', () => {
  const context = createContext();
  const reconciliation = context.store.get(reconciliationAtom('claim-1'));

  const result = savePolicy(context, createPolicy({ notes: 'Renews in January' }));

  expect(result.ok).toBe(true);
  expect(context.store.get(reconciliationAtom('claim-1'))).toBe(reconciliation);
});

it('notifies no reader of all the claims after an edit of a policy note', () => {
  const context = createContext();
  const listener = jest.fn();
  context.store.sub(policyReconciliationsAtom('policy-1'), listener);

  savePolicy(context, createPolicy({ notes: 'Renews in January' }));

  expect(listener).not.toHaveBeenCalled();
});

it('updates a bundle after an event that changes no figure', () => {
  const context = createContext();
  context.store.get(claimBundleAtom('claim-1'));

  const at = '2026-10-28T12:00:00.000Z';
  saveEvent(context, { id: 'note-1', claimId: 'claim-1', type: 'note', at, summary: 'Sent' });

  expect(context.store.get(claimBundleAtom('claim-1')).events).toHaveLength(1);
});

it('updates a bundle after its pet is renamed', () => {
  const context = createContext();
  context.store.get(claimBundleAtom('claim-1'));

  savePet(context, createPet({ name: 'Otis' }));

  expect(context.store.get(claimBundleAtom('claim-1')).pet.name).toBe('Otis');
});
