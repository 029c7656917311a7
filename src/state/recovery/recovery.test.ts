import { strFromU8, unzipSync } from 'fflate';

import { captureDevice, readAttachments } from '../../../test/backup/backupActions';
import { createFullContext, FULL_ATTACHMENTS } from '../../../test/backup/createFullContext';
import { createPet } from '../../../test/builders';
import { launchContext } from '../../../test/createTestContext';
import { SUCCESS } from '../commandResult';
import { loadStatusAtom } from '../load/loadStatusAtom';
import { collectionsAtom, metaAtom } from '../records/recordAtoms';
import { runTransaction } from '../transaction/runTransaction';
import { exportRawData } from './exportRawData';
import { inspectSnapshot } from './inspectSnapshot';
import { keepOlderData } from './keepOlderData';
import { restoreSnapshot } from './restoreSnapshot';
import { takeSnapshot } from './takeSnapshot';

/** Revision 2 adds the pet Juniper and turns reminders on. Both revisions have a snapshot. */
async function createDevice() {
  const context = createFullContext();
  const firstValues = new Map(context.services.recordStore.values);
  await takeSnapshot(context);
  runTransaction(context, (transaction) => {
    transaction.putRecord('pets', createPet({ id: 'pet-2', name: 'Juniper' }));
    transaction.updateMeta({ areRemindersEnabled: true });
    return SUCCESS;
  });
  await takeSnapshot(context);
  return {
    services: context.services,
    firstValues,
    collections: context.store.get(collectionsAtom),
  };
}

type Device = Awaited<ReturnType<typeof createDevice>>;

function launchUnreadableStore({ services }: Device) {
  services.recordStore.setString('claims', '{"claim-1":');
  return launchContext(services);
}

function launchOlderStore({ services, firstValues }: Device) {
  firstValues.forEach((value, key) => services.recordStore.setString(key, value));
  return launchContext(services);
}

function launchErasedStore({ services }: Device) {
  services.recordStore.eraseAll();
  return launchContext(services);
}

test.each([
  ['unreadable', launchUnreadableStore],
  ['older', launchOlderStore],
  ['erased', launchErasedStore],
])('the snapshot restores the records and files of an %s store', async (_name, launch) => {
  const device = await createDevice();
  const context = launch(device);

  restoreSnapshot(context, inspectSnapshot(context));

  expect(launchContext(device.services).store.get(collectionsAtom)).toEqual(device.collections);
  expect(readAttachments(context)).toEqual(FULL_ATTACHMENTS);
});

test('the snapshot restores the settings under a new revision', async () => {
  const context = launchUnreadableStore(await createDevice());

  restoreSnapshot(context, inspectSnapshot(context));

  expect(context.store.get(metaAtom)).toMatchObject({ areRemindersEnabled: true, revision: 3 });
});

test('the earlier snapshot is offered when the newest is damaged', async () => {
  const context = launchUnreadableStore(await createDevice());
  context.services.fileStore.writeFile('file:///app/snapshots/snapshot-2.json', '{');

  expect(inspectSnapshot(context).records.petNames).toEqual(['Crème Brûlée 🐶']);
});

test('a snapshot that is no newer than a readable store is not offered', async () => {
  const context = launchOlderStore(await createDevice());
  context.services.fileStore.writeFile('file:///app/snapshots/snapshot-2.json', '{');

  expect(inspectSnapshot(context)).toBeUndefined();
});

test('a failed restore leaves the unreadable store as it was', async () => {
  const context = launchUnreadableStore(await createDevice());
  const expectedDevice = captureDevice(context);
  context.services.recordStore.isDiskFull = true;

  expect(restoreSnapshot(context, inspectSnapshot(context)).ok).toBe(false);
  expect(captureDevice(context)).toEqual(expectedDevice);
});

test('keeping the older data ends recovery for later launches too', async () => {
  const context = launchOlderStore(await createDevice());

  keepOlderData(context);

  const { store } = launchContext(context.services);
  expect(store.get(loadStatusAtom)).toBe('ready');
  expect(Object.keys(store.get(collectionsAtom).pets)).toEqual(['pet-1']);
});

test('the raw export holds the damaged value, the snapshots and the attachments', async () => {
  const context = launchUnreadableStore(await createDevice());

  await exportRawData(context);

  const entries = unzipSync(context.services.shareSheet.sharedDocuments[0].content);
  expect(strFromU8(entries['store/claims.json'])).toBe('{"claim-1":');
  expect(Object.keys(entries)).toEqual(
    expect.arrayContaining(['snapshots/snapshot-2.json', 'attachments/letter.pdf']),
  );
});

test('the raw export holds the snapshots when the store does not open', async () => {
  const { services } = await createDevice();
  services.recordStore.getString = () => {
    throw new Error('the store did not open');
  };

  await exportRawData(launchContext(services));

  const entries = unzipSync(services.shareSheet.sharedDocuments[0].content);
  expect(Object.keys(entries)).toContain('snapshots/snapshot-2.json');
});
