import { createClaim, createPet, createPolicy } from '../../../test/builders';
import { createTestContext, launchContext } from '../../../test/createTestContext';
import { getSnapshotUri } from '../../storage/snapshots/snapshotFiles';
import { createEmptyData } from '../../storage/storedData';
import { createSuccess, WRITE_FAILED } from '../commandResult';
import { acceptDisclaimer } from '../disclaimer/acceptDisclaimer';
import { isProAtom } from '../entitlement/entitlementAtom';
import { petAtom } from '../records/recordAtoms';
import { runTransaction } from '../transaction/runTransaction';
import { isReadOnlyAtom, loadStatusAtom } from './loadStatusAtom';

/** Returns services whose record store holds a claim, with `values` written over it. */
function createServices(values = {}) {
  const records = { pets: [createPet()], policies: [createPolicy()], claims: [createClaim()] };
  const { services } = createTestContext({ isPro: true, records });
  for (const [key, value] of Object.entries(values)) {
    if (value === undefined) services.recordStore.values.delete(key);
    else services.recordStore.values.set(key, value);
  }
  return services;
}

function getStatusAfterLaunch(services) {
  return launchContext(services).store.get(loadStatusAtom);
}

function replaceWithEmptyData(context) {
  return runTransaction(context, (transaction) =>
    createSuccess(transaction.replaceAll(createEmptyData().collections)),
  );
}

const DAMAGED_VALUES = [
  ['a missing collection', { invoiceLines: undefined }],
  ['a missing meta', { meta: undefined }],
  ['truncated JSON', { claims: '{"claim-1":{' }],
  ['a collection that is not a map', { claims: '[]' }],
  ['a null record', { claims: '{"claim-1":null}' }],
  ['a null pet', { pets: '{"pet-1":null}' }],
  ['a record without its parent', { policies: '{}' }],
  ['a meta without a revision', { meta: '{"schemaVersion":1}' }],
  ['a truncated journal', { journal: '{"previousVal' }],
];

it('writes nothing on a first launch', () => {
  expect(createTestContext().services.recordStore.values.size).toBe(0);
});

it.each(DAMAGED_VALUES)('reports %s as unreadable', (_title, values) => {
  expect(getStatusAfterLaunch(createServices(values))).toBe('unreadable');
});

it.each(DAMAGED_VALUES)('does not let a command overwrite a store with %s', (_title, values) => {
  const services = createServices(values);
  const previousValues = new Map(services.recordStore.values);

  expect(acceptDisclaimer(launchContext(services))).toEqual(WRITE_FAILED);
  expect(services.recordStore.values).toEqual(previousValues);
});

it.each(DAMAGED_VALUES)('lets a restore replace a store with %s', (_title, values) => {
  const services = createServices(values);

  replaceWithEmptyData(launchContext(services));

  expect(getStatusAfterLaunch(services)).toBe('ready');
});

it('reports a newer schema, whatever its collections hold', () => {
  const services = createServices({ meta: '{"schemaVersion":2}', claims: undefined });

  expect(getStatusAfterLaunch(services)).toBe('newerSchema');
});

describe('with a snapshot of revision 5', () => {
  function createServicesWithSnapshot() {
    const services = createServices();
    services.fileStore.writeFile(getSnapshotUri(services.fileStore, 5), '{}');
    return services;
  }

  it('reports a store of revision 1 as older', () => {
    expect(getStatusAfterLaunch(createServicesWithSnapshot())).toBe('olderThanSnapshot');
  });

  it('reports a store that lost every key as older', () => {
    const services = createServicesWithSnapshot();
    services.recordStore.values.clear();

    expect(getStatusAfterLaunch(services)).toBe('olderThanSnapshot');
  });

  it('is ready after a restore', () => {
    const services = createServicesWithSnapshot();

    replaceWithEmptyData(launchContext(services));

    expect(getStatusAfterLaunch(services)).toBe('ready');
  });
});

describe('with the journal of an interrupted commit', () => {
  const INTERRUPTED_VALUES = {
    pets: JSON.stringify({
      'pet-1': createPet({ name: 'Maple' }),
      'pet-2': createPet({ id: 'pet-2' }),
    }),
    journal: JSON.stringify({
      previousValues: {},
      previousRecords: { pets: { 'pet-1': createPet(), 'pet-2': null } },
    }),
  };

  it('restores the previous stored values', () => {
    const services = createServices(INTERRUPTED_VALUES);

    launchContext(services);

    expect(services.recordStore.values).toEqual(createServices().recordStore.values);
  });

  it('shows the previous records read-only when the disk is full', () => {
    const services = createServices(INTERRUPTED_VALUES);
    services.recordStore.isDiskFull = true;

    const { store } = launchContext(services);

    expect(store.get(petAtom('pet-1'))?.name).toBe('Biscuit');
    expect(store.get(isReadOnlyAtom)).toBe(true);
  });
});

it('keeps Pro when the records are unreadable', () => {
  expect(launchContext(createServices({ meta: '{' })).store.get(isProAtom)).toBe(true);
});

it('loads the records when the entitlement is unreadable', () => {
  const services = createServices();
  services.entitlementStore.values.set('entitlement', '{');

  expect(getStatusAfterLaunch(services)).toBe('ready');
});
