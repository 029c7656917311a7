import { captureDevice } from '../../../test/backup/backupActions';
import { createFullContext } from '../../../test/backup/createFullContext';
import { launchContext } from '../../../test/createTestContext';
import { createEmptyData } from '../../storage/storedData';
import { createBackupFile } from '../backup/createBackupFile';
import { isProAtom } from '../entitlement/entitlementAtom';
import { loadStatusAtom } from '../load/loadStatusAtom';
import { collectionsAtom, metaAtom } from '../records/recordAtoms';
import { takeSnapshot } from '../recovery/takeSnapshot';
import { deleteAllData } from './deleteAllData';

function throwError(): never {
  throw new Error('the operation failed');
}

test('deletes the records, snapshots, attachments and generated files', async () => {
  const context = createFullContext();
  await takeSnapshot(context);
  await createBackupFile(context, 'withAttachments');

  await deleteAllData(context, 'DELETE');

  expect(captureDevice(context)).toEqual({ values: new Map(), files: new Map() });
});

test('returns the atoms to first launch', async () => {
  const context = createFullContext();

  await deleteAllData(context, 'DELETE');

  const { store } = context;
  expect({ meta: store.get(metaAtom), collections: store.get(collectionsAtom) }).toEqual(
    createEmptyData(),
  );
});

test('clears the log', async () => {
  const context = createFullContext();
  context.services.logger.logError('storage.commitFailed', new Error('disk is full'));

  await deleteAllData(context, 'DELETE');

  expect(context.services.logger.entries).toEqual([]);
});

test('cancels the reminders', async () => {
  const context = createFullContext();
  const replaceReminders = jest.spyOn(context.services.reminderScheduler, 'replaceReminders');

  await deleteAllData(context, 'DELETE');

  expect(replaceReminders).toHaveBeenCalledWith([]);
});

test('keeps Pro', async () => {
  const context = createFullContext();

  await deleteAllData(context, 'DELETE');

  expect(launchContext(context.services).store.get(isProAtom)).toBe(true);
});

test('accepts the word in any case and with outer spaces', async () => {
  expect(await deleteAllData(createFullContext(), ' Delete ')).toEqual({
    ok: true,
    value: { isComplete: true },
  });
});

test('deletes nothing without the word', async () => {
  const context = createFullContext();
  const expectedDevice = captureDevice(context);

  await deleteAllData(context, 'DELET');

  expect(captureDevice(context)).toEqual(expectedDevice);
});

test.each([
  ['fileStore', 'clearDirectory'],
  ['recordStore', 'eraseAll'],
])('keeps the records and their files when %s.%s fails', async (serviceName, methodName) => {
  const context = createFullContext();
  const expectedDevice = captureDevice(context);
  context.services[serviceName][methodName] = throwError;

  expect(await deleteAllData(context, 'DELETE')).toEqual({ ok: false, errorCode: 'writeFailed' });
  expect(captureDevice(context)).toEqual(expectedDevice);
});

test('deletes the files and reports an erasure that failed after removing the keys', async () => {
  const context = createFullContext();
  const { recordStore, fileStore } = context.services;
  recordStore.eraseAll = () => {
    recordStore.values.clear();
    throwError();
  };

  expect(await deleteAllData(context, 'DELETE')).toMatchObject({ value: { isComplete: false } });
  expect(fileStore.files.size).toBe(0);
});

test('ends recovery from an unreadable store', async () => {
  const { services } = createFullContext();
  services.recordStore.setString('meta', 'damaged');
  const context = launchContext(services);

  await deleteAllData(context, 'DELETE');

  expect(context.store.get(loadStatusAtom)).toBe('ready');
});

test('leaves no snapshot from a write that was in progress', async () => {
  const context = createFullContext();
  const { fileStore } = context.services;
  const { moveFile } = fileStore;
  fileStore.moveFile = async (sourceUri, destinationUri) => {
    await deleteAllData(context, 'DELETE');
    await moveFile(sourceUri, destinationUri);
  };

  await takeSnapshot(context);

  expect(fileStore.files.size).toBe(0);
});

test('reports a failure when the store does not open', async () => {
  const context = createFullContext();
  Object.assign(context.services.recordStore, { eraseAll: throwError, getString: throwError });

  expect(await deleteAllData(context, 'DELETE')).toEqual({ ok: false, errorCode: 'writeFailed' });
});
