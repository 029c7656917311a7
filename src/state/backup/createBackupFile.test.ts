import { unzipSync } from 'fflate';

import { exportBytes, exportText, unwrapResult } from '../../../test/backup/backupActions';
import {
  createFullContext,
  FULL_ATTACHMENTS,
  writeAttachments,
} from '../../../test/backup/createFullContext';
import { createPet, createPolicy } from '../../../test/builders';
import { createTestContext, launchContext } from '../../../test/createTestContext';
import { createBackupFile } from './createBackupFile';

function createLargeContext() {
  const context = createFullContext();
  writeAttachments(context.services, { 'invoice.jpg': new Uint8Array(2 * 1024 * 1024) });
  return context;
}

test.each([
  ['withAttachments', 'pet-claims-backup-2027-01-10.zip', 'application/zip'],
  ['recordsOnly', 'pet-claims-backup-2027-01-10.json', 'application/json'],
] as const)('names a %s backup %s', async (kind, title, mimeType) => {
  const { document } = unwrapResult(await createBackupFile(createFullContext(), kind));

  expect(document).toEqual({ uri: `file:///app/temporary/${title}`, title, mimeType });
});

test('writes a ZIP that another reader opens', async () => {
  const entries = unzipSync(await exportBytes(createFullContext(), 'withAttachments'));

  expect(entries).toEqual({
    'backup.json': await exportBytes(createFullContext(), 'recordsOnly'),
    'attachments/photo.jpg': FULL_ATTACHMENTS['photo.jpg'],
    'attachments/invoice.jpg': FULL_ATTACHMENTS['invoice.jpg'],
    'attachments/letter.pdf': FULL_ATTACHMENTS['letter.pdf'],
  });
});

test('leaves out a file that no record names', async () => {
  const context = createFullContext();
  writeAttachments(context.services, { 'unsaved.jpg': new Uint8Array(1) });

  const entries = unzipSync(await exportBytes(context, 'withAttachments'));

  expect(Object.keys(entries)).not.toContain('attachments/unsaved.jpg');
});

test('exports the rest when an attachment file is missing', async () => {
  const context = createFullContext();
  context.services.fileStore.deleteFile('file:///app/attachments/photo.jpg');

  const entries = unzipSync(await exportBytes(context, 'withAttachments'));

  expect(Object.keys(entries)).toEqual([
    'backup.json',
    'attachments/invoice.jpg',
    'attachments/letter.pdf',
  ]);
});

test('never writes the entitlement', async () => {
  expect(await exportText(createFullContext())).not.toMatch(/isPro|pro_lifetime/);
});

test('reports rising progress', async () => {
  const percentages: number[] = [];

  await createBackupFile(createLargeContext(), 'withAttachments', {
    onProgress: (fraction) => percentages.push(Math.round(fraction * 100)),
  });

  expect(percentages).toEqual([25, 50, 75, 100]);
});

test('leaves no file when it is cancelled', async () => {
  const context = createLargeContext();
  const controller = new AbortController();

  const result = await createBackupFile(context, 'withAttachments', {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(result).toEqual({ ok: false, errorCode: 'cancelled' });
  expect(context.services.fileStore.listFileNames('temporary')).toEqual([]);
});

test('leaves no file when the disk fills up', async () => {
  const context = createLargeContext();
  const { fileStore } = context.services;

  const result = await createBackupFile(context, 'withAttachments', {
    onProgress: () => (fileStore.isDiskFull = true),
  });

  expect(result).toEqual({ ok: false, errorCode: 'writeFailed' });
  expect(fileStore.listFileNames('temporary')).toEqual([]);
});

test('refuses an archive that is too large to restore', async () => {
  const pets = Array.from({ length: 90 }, (_, index) =>
    createPet({ id: `pet-${index}`, photoUri: `${index}.jpg` }),
  );
  const context = createTestContext({ records: { pets } });
  context.services.fileStore.getSizeBytes = () => 24 * 1024 * 1024;

  expect(await createBackupFile(context, 'withAttachments')).toMatchObject({
    message: 'With its attachments, the backup is over the limit of 2 GB.',
  });
});

test('refuses records that a restore would refuse, and names the record', async () => {
  const context = createTestContext({
    records: { pets: [createPet()], policies: [createPolicy({ endDate: '2020-01-01' })] },
  });

  expect(await createBackupFile(context, 'recordsOnly')).toMatchObject({
    message:
      'The policy “Harbor Pet Insurance” ends before it starts. Correct or delete it, then try again.',
  });
});

test('refuses a record that was damaged in the store, and names its field', async () => {
  const context = createTestContext({
    records: { pets: [createPet()], policies: [createPolicy({ ratePct: undefined })] },
  });

  expect((await createBackupFile(context, 'recordsOnly')).message).toBe(
    'The policy “Harbor Pet Insurance” has a missing or invalid value for “ratePct”. Correct or delete it, then try again.',
  );
});

test('writes no empty backup during recovery', async () => {
  const { services } = createFullContext();
  services.recordStore.setString('pets', 'damaged');

  expect((await createBackupFile(launchContext(services), 'recordsOnly')).ok).toBe(false);
});
