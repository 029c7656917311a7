import {
  createClaim,
  createEvidenceItem,
  createLine,
  createPet,
  createPolicy,
} from '../../../test/builders';
import { createTestContext, launchContext } from '../../../test/createTestContext';
import { createSuccess, RECORD_NOT_FOUND, SUCCESS, WRITE_FAILED } from '../commandResult';
import { isReadOnlyAtom } from '../load/loadStatusAtom';
import { policyReconciliationsAtom, reconciliationAtom } from '../records/reconciliationAtoms';
import { claimLinesAtom, collectionsAtom, metaAtom, petAtom } from '../records/recordAtoms';
import { runTransaction } from './runTransaction';

function createContext() {
  return createTestContext({
    records: {
      pets: [createPet()],
      policies: [createPolicy(), createPolicy({ id: 'policy-2' })],
      claims: [createClaim(), createClaim({ id: 'claim-2', policyId: 'policy-2' })],
      invoiceLines: [createLine()],
      evidenceItems: [createEvidenceItem()],
    },
  });
}

function putRecord(context, name, record) {
  return runTransaction(context, (transaction) => {
    transaction.putRecord(name, record);
    return SUCCESS;
  });
}

describe('a commit', () => {
  it('stores records that a relaunch loads', () => {
    const context = createContext();

    putRecord(context, 'invoiceLines', createLine({ billedCents: 50_000 }));

    const { store } = launchContext(context.services);
    expect(store.get(reconciliationAtom('claim-1'))?.expectedCents).toBe(20_000);
  });

  it('increments the revision', () => {
    const context = createContext();

    putRecord(context, 'pets', createPet({ name: 'Juniper' }));

    expect(context.store.get(metaAtom).revision).toBe(2);
  });

  it('writes the journal, then only the touched map and the meta', () => {
    const context = createContext();
    const setString = jest.spyOn(context.services.recordStore, 'setString');

    putRecord(context, 'pets', createPet({ name: 'Juniper' }));

    expect(setString.mock.calls.map(([key]) => key)).toEqual(['journal', 'pets', 'meta']);
  });

  it('writes nothing when the record is unchanged', () => {
    const context = createContext();
    const setString = jest.spyOn(context.services.recordStore, 'setString');

    putRecord(context, 'claims', { clinic: undefined, ...createClaim() });

    expect(setString).not.toHaveBeenCalled();
  });

  it('keeps the time of the first change that no export contains', () => {
    const context = createContext();
    const firstChangeAt = context.services.clock.now.toISOString();
    putRecord(context, 'pets', createPet({ name: 'Juniper' }));
    context.services.clock.now = new Date(2027, 1, 1);

    putRecord(context, 'pets', createPet({ name: 'Maple' }));

    expect(context.store.get(metaAtom).firstUnexportedChangeAt).toBe(firstChangeAt);
  });

  it('does not count a changed setting as an unexported change', () => {
    const context = createContext();

    runTransaction(context, (transaction) =>
      createSuccess(transaction.updateMeta({ areRemindersEnabled: true })),
    );

    expect(context.store.get(metaAtom).firstUnexportedChangeAt).toBeUndefined();
  });

  it('does not recalculate another policy', () => {
    const context = createContext();
    const reconciliations = context.store.get(policyReconciliationsAtom('policy-2'));

    putRecord(context, 'invoiceLines', createLine({ billedCents: 50_000 }));

    expect(context.store.get(policyReconciliationsAtom('policy-2'))).toBe(reconciliations);
  });

  it('does not notify the subscribers of untouched lines', () => {
    const context = createContext();
    const listener = jest.fn();
    context.store.sub(claimLinesAtom('claim-1'), listener);

    putRecord(context, 'invoiceLines', createLine({ id: 'line-2', claimId: 'claim-2' }));

    expect(listener).not.toHaveBeenCalled();
  });

  it('recalculates both policies when a line moves between them', () => {
    const context = createContext();

    putRecord(context, 'invoiceLines', createLine({ claimId: 'claim-2' }));

    expect(context.store.get(reconciliationAtom('claim-1'))?.billedCents).toBe(0);
    expect(context.store.get(reconciliationAtom('claim-2'))?.billedCents).toBe(100_000);
  });
});

describe('staging', () => {
  it('lists staged children in order', () => {
    const result = runTransaction(createContext(), (transaction) => {
      transaction.putRecord('invoiceLines', createLine({ sortIndex: 5 }));
      transaction.putRecord('invoiceLines', createLine({ id: 'line-2', sortIndex: 1 }));
      return createSuccess(transaction.listChildren('invoiceLines', 'claim-1').map(({ id }) => id));
    });

    expect(result).toEqual(createSuccess(['line-2', 'line-1']));
  });

  it('reconciles staged changes', () => {
    const result = runTransaction(createContext(), (transaction) => {
      transaction.putRecord('policies', createPolicy({ ratePct: 100 }));
      return createSuccess(transaction.getReconciliation('claim-1')?.expectedCents);
    });

    expect(result).toEqual(createSuccess(75_000));
  });

  it('removes the descendants of a removed record', () => {
    const context = createContext();

    runTransaction(context, (transaction) =>
      createSuccess(transaction.removeRecord('pets', 'pet-1')),
    );

    expect(Object.values(context.store.get(collectionsAtom)).flatMap(Object.keys)).toEqual([]);
  });

  it('discards the changes of a command that fails', () => {
    const context = createContext();

    runTransaction(context, (transaction) => {
      transaction.putRecord('pets', createPet({ name: 'Juniper' }));
      return RECORD_NOT_FOUND;
    });

    expect(context.store.get(petAtom('pet-1'))?.name).toBe('Biscuit');
  });

  it('refuses a record that fails its schema', () => {
    const result = putRecord(createContext(), 'pets', createPet({ breed: 'x'.repeat(201) }));

    expect(result).toMatchObject({ fieldName: 'breed', message: 'Use 200 characters or fewer' });
  });

  it('throws for a record without its parent', () => {
    expect(() =>
      putRecord(createContext(), 'claims', createClaim({ policyId: 'policy-9' })),
    ).toThrow('a record in claims references policy-9, which policies lacks');
  });
});

describe('after a failed rollback', () => {
  function createReadOnlyContext() {
    const context = createContext();
    const removeKey = jest.spyOn(context.services.recordStore, 'removeKey').mockImplementation();
    putRecord(context, 'pets', createPet({ name: 'Juniper' }));
    return { context, removeKey };
  }

  it('is read-only', () => {
    expect(createReadOnlyContext().context.store.get(isReadOnlyAtom)).toBe(true);
  });

  it('refuses commands while the journal remains', () => {
    const { context } = createReadOnlyContext();

    expect(putRecord(context, 'pets', createPet({ name: 'Maple' }))).toEqual(WRITE_FAILED);
  });

  it('accepts commands once the journal can be removed', () => {
    const { context, removeKey } = createReadOnlyContext();
    removeKey.mockRestore();

    expect(putRecord(context, 'pets', createPet({ name: 'Maple' }))).toEqual(SUCCESS);
    expect(context.store.get(isReadOnlyAtom)).toBe(false);
  });
});
