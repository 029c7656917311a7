import {
  captureDevice,
  exportBytes,
  exportText,
  unwrapResult,
  readAttachments,
  restoreContent,
} from '../../../test/backup/backupActions';
import {
  createFullContext,
  FULL_ATTACHMENTS,
  FULL_RECORDS,
  writeAttachments,
} from '../../../test/backup/createFullContext';
import { createPet } from '../../../test/builders';
import { createTestContext, launchContext } from '../../../test/createTestContext';
import { deleteAllData } from '../deletion/deleteAllData';
import { isProAtom } from '../entitlement/entitlementAtom';
import { loadStatusAtom } from '../load/loadStatusAtom';
import { collectionsAtom, metaAtom } from '../records/recordAtoms';
import { pickBackup } from './pickBackup';
import { restoreBackup } from './restoreBackup';

const FULL_COLLECTIONS = createFullContext().store.get(collectionsAtom);
const OTHER_BYTES = Uint8Array.from([9, 9, 9, 9, 9, 9, 9]);

let archive: Uint8Array;
let json: string;

beforeAll(async () => {
  archive = await exportBytes(createFullContext(), 'withAttachments');
  json = await exportText(createFullContext());
});

function createOtherContext(photoUri = 'other.jpg') {
  const context = createTestContext({ records: { pets: [createPet({ id: 'other', photoUri })] } });
  writeAttachments(context.services, { [photoUri]: OTHER_BYTES });
  return context;
}

test('export, Delete all and restore give equal records and byte-equal files', async () => {
  const context = createFullContext();
  const content = await exportBytes(context, 'withAttachments');
  await deleteAllData(context, 'DELETE');

  await restoreContent(context, content);

  expect(launchContext(context.services).store.get(collectionsAtom)).toEqual(FULL_COLLECTIONS);
  expect(readAttachments(context)).toEqual(FULL_ATTACHMENTS);
});

test.each([0, 256 * 1024, 256 * 1024 + 1, 700_000])(
  'restores an attachment of %i bytes',
  async (length) => {
    const source = createFullContext();
    const content = Uint8Array.from({ length }, (_, index) => index % 251);
    writeAttachments(source.services, { 'photo.jpg': content });
    const context = createTestContext();

    await restoreContent(context, await exportBytes(source, 'withAttachments'));

    expect(Buffer.compare(readAttachments(context)['photo.jpg'], content)).toBe(0);
  },
);

test('replaces the existing records and their files', async () => {
  const context = createOtherContext();

  await restoreContent(context, archive);

  expect(context.store.get(collectionsAtom)).toEqual(FULL_COLLECTIONS);
  expect(readAttachments(context)).toEqual(FULL_ATTACHMENTS);
});

test('keeps the file names when the device has the same files', async () => {
  const context = createFullContext();

  await restoreContent(context, archive);

  expect(readAttachments(context)).toEqual(FULL_ATTACHMENTS);
});

test('renames an attachment whose name is taken by a different file', async () => {
  const context = createOtherContext('photo.jpg');

  await restoreContent(context, archive);

  const photoUri = context.store.get(collectionsAtom).pets['pet-1'].photoUri;
  expect(photoUri).toMatch(/^id-\d+\.jpg$/);
  expect(readAttachments(context)[photoUri]).toEqual(FULL_ATTACHMENTS['photo.jpg']);
});

test('keeps a renamed attachment excluded from the packet', async () => {
  const context = createOtherContext('invoice.jpg');

  await restoreContent(context, archive);

  const { claims, evidenceItems } = context.store.get(collectionsAtom);
  const [imageUri] = evidenceItems['evidence-1'].imageUris;
  expect(imageUri).not.toBe('invoice.jpg');
  expect(claims['claim-1'].packetOptions.excludedAttachmentUris).toEqual([imageUri]);
});

test('keeps the files on the device that a records-only backup names', async () => {
  const context = createFullContext();

  await restoreContent(context, json);

  expect(readAttachments(context)).toEqual(FULL_ATTACHMENTS);
});

test('leaves no temporary file', async () => {
  const context = createFullContext();

  await restoreContent(context, archive);

  expect(context.services.fileStore.listFileNames('temporary')).toEqual([]);
});

test('does not unlock Pro from the backup of a Pro user', async () => {
  const context = createTestContext();

  await restoreContent(context, archive);

  expect(launchContext(context.services).store.get(isProAtom)).toBe(false);
});

test('records the differences of a free-tier backup on Pro', async () => {
  const source = createTestContext({ records: { ...FULL_RECORDS, discrepancies: [] } });
  const context = createTestContext({ isPro: true });

  await restoreContent(context, await exportText(source));

  const rows = Object.values(context.store.get(collectionsAtom).discrepancies);
  expect(rows).toMatchObject([{ claimId: 'claim-1', diffCents: -5000 }]);
});

test('keeps the reminder setting of the device', async () => {
  const context = createTestContext({ meta: { areRemindersEnabled: true } });

  await restoreContent(context, json);

  expect(context.store.get(metaAtom).areRemindersEnabled).toBe(true);
});

test.each([
  ['granted', true],
  ['denied', false],
])(
  'on a new phone with the permission %s, a backup with reminders sets them to %s',
  async (permission, areRemindersEnabled) => {
    const source = createTestContext({ meta: { areRemindersEnabled: true } });
    const context = createTestContext();
    context.services.reminderScheduler.permission = permission;

    await restoreContent(context, await exportText(source));

    expect(context.store.get(metaAtom)).toMatchObject({ areRemindersEnabled });
  },
);

test('leaves reminders off on a phone that has records', async () => {
  const source = createTestContext({ meta: { areRemindersEnabled: true } });
  const context = createFullContext();

  await restoreContent(context, await exportText(source));

  expect(context.store.get(metaAtom).areRemindersEnabled).toBe(false);
});

test('takes the date of the backup as the last export', async () => {
  const context = createTestContext({ meta: { firstUnexportedChangeAt: '2026-01-01T00:00:00Z' } });
  context.services.clock.now = new Date(2027, 5, 1);

  await restoreContent(context, json);

  expect(context.store.get(metaAtom)).toMatchObject({
    lastExportedAt: new Date(2027, 0, 10, 12).toISOString(),
    firstUnexportedChangeAt: undefined,
  });
});

test('ends recovery from an unreadable store', async () => {
  const { services } = createOtherContext();
  services.recordStore.setString('claims', '{"cut');
  const context = launchContext(services);

  await restoreContent(context, archive);

  expect(context.store.get(loadStatusAtom)).toBe('ready');
  expect(launchContext(services).store.get(collectionsAtom)).toEqual(FULL_COLLECTIONS);
});

test.each(['recordStore', 'fileStore'] as const)(
  'changes nothing when the %s is full',
  async (serviceName) => {
    const context = createOtherContext('photo.jpg');
    const expectedDevice = captureDevice(context);
    context.services.documentPicker.nextDocument = { name: 'backup.zip', content: archive };
    const inspected = unwrapResult(await pickBackup(context));
    context.services[serviceName].isDiskFull = true;

    const result = await restoreBackup(context, inspected);

    expect(result).toEqual({ ok: false, errorCode: 'writeFailed' });
    expect(captureDevice(context)).toEqual(expectedDevice);
  },
);

test('changes nothing when it is cancelled after the first file', async () => {
  const context = createOtherContext();
  const expectedDevice = captureDevice(context);
  const controller = new AbortController();

  const result = await restoreContent(context, archive, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(result).toEqual({ ok: false, errorCode: 'cancelled' });
  expect(captureDevice(context)).toEqual(expectedDevice);
});
