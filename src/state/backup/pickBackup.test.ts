import { exportBytes, exportText, unwrapResult } from '../../../test/backup/backupActions';
import { createFullContext, writeAttachments } from '../../../test/backup/createFullContext';
import { createTestContext } from '../../../test/createTestContext';
import { MAX_BACKUP_JSON_BYTES } from '../../domain/inputLimits';
import { discardInspectedBackup } from './inspectBackup';
import { pickBackup } from './pickBackup';

function createPickingContext(content: string | Uint8Array) {
  const context = createTestContext();
  context.services.documentPicker.nextDocument = { name: 'backup', content };
  return context;
}

test('says what an archive holds', async () => {
  const context = createPickingContext(await exportBytes(createFullContext(), 'withAttachments'));

  expect(unwrapResult(await pickBackup(context))).toMatchObject({
    records: { petNames: ['Crème Brûlée 🐶'], policyCount: 1, claimCount: 2 },
    attachmentCount: 3,
    missingAttachmentCount: 0,
  });
});

test('counts the attachments that neither the file nor the device has', async () => {
  const context = createPickingContext(await exportText(createFullContext()));
  writeAttachments(context.services, { 'photo.jpg': new Uint8Array(1) });

  expect(unwrapResult(await pickBackup(context)).missingAttachmentCount).toBe(2);
});

test('leaves no file after the inspected backup is discarded', async () => {
  const context = createPickingContext(await exportBytes(createFullContext(), 'withAttachments'));

  discardInspectedBackup(context, unwrapResult(await pickBackup(context)));

  expect(context.services.fileStore.files.size).toBe(0);
});

test('leaves no file when it is cancelled during extraction', async () => {
  const source = createFullContext();
  writeAttachments(source.services, { 'invoice.jpg': new Uint8Array(2_000_000) });
  const context = createPickingContext(await exportBytes(source, 'withAttachments'));
  const controller = new AbortController();

  const result = await pickBackup(context, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(result).toEqual({ ok: false, errorCode: 'cancelled' });
  expect(context.services.fileStore.files.size).toBe(0);
});

test('reports a closed picker as cancelled', async () => {
  expect(await pickBackup(createTestContext())).toEqual({ ok: false, errorCode: 'cancelled' });
});

test('explains a file that could not be copied', async () => {
  const context = createTestContext();
  context.services.documentPicker.nextDocument = new Error('copy failed');

  expect(await pickBackup(context)).toMatchObject({
    message: expect.stringContaining('The file couldn’t be copied.'),
  });
});

test('refuses JSON above 50 MB', async () => {
  const context = createPickingContext(' '.repeat(MAX_BACKUP_JSON_BYTES + 1));

  expect(await pickBackup(context)).toMatchObject({
    message: 'The records are over the limit of 50 MB.',
  });
});

test('refuses a file above 2 GB', async () => {
  const context = createTestContext();
  context.services.documentPicker.pickDocument = async () => ({
    status: 'tooLarge',
    name: 'a.zip',
  });

  expect((await pickBackup(context)).message).toMatch('is larger than 2 GB.');
});
