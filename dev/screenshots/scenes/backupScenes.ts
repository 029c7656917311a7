import { readFileSync } from 'node:fs';

import type { PreviewPage } from '../PreviewPage';
import { FREE_QUERY, HOUSEHOLD_QUERY, LONG_TEXT_QUERY } from '../sampleQueries';
import type { Scene } from '../scene';

const ARCHIVE = readFileSync('test/fixtures/schema1/backup.zip');
const RECORDS = readFileSync('test/fixtures/schema1/backup.json');

async function chooseFile(app: PreviewPage, buffer: Buffer, expectedText: string): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl('Choose backup file');
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
  await app.waitForText(expectedText);
}

async function reviewFile(app: PreviewPage, buffer: Buffer): Promise<void> {
  await app.pressControls('Settings', 'Restore backup');
  await chooseFile(app, buffer, 'Ready to restore');
}

/** Restores the archive fixture on a fresh install, because the sample data has no attachments. */
async function restoreArchive(app: PreviewPage): Promise<void> {
  await app.pressControls('I understand', 'Restore backup');
  await chooseFile(app, ARCHIVE, 'Ready to restore');
  await app.pressControl('Restore this backup');
  await app.waitForText('Your pets');
}

/** Reloads after merging `metaPatch` into the stored meta and writing the raw `values`. */
async function relaunchWith(
  app: PreviewPage,
  metaPatch: object,
  values: Record<string, string> = {},
): Promise<void> {
  await app.page.evaluate(
    ([patch, rawValues]) => {
      const { recordStore } = window.preview.services;
      const meta: object = JSON.parse(recordStore.getString('meta') ?? '{}');
      recordStore.setString('meta', JSON.stringify({ ...meta, ...patch }));
      for (const [key, value] of Object.entries(rawValues)) recordStore.setString(key, value);
    },
    [metaPatch, values] as const,
  );
  await app.page.reload();
}

async function takeSnapshot(app: PreviewPage): Promise<void> {
  await app.page.evaluate(() => window.preview.services.appLifecycle.emitState('background'));
  await app.page.waitForFunction(() =>
    window.preview.services.fileStore
      .listFileNames('snapshots')
      .some((name) => name.endsWith('.json')),
  );
  // The preview writes files to IndexedDB in the background.
  await app.page.waitForTimeout(500);
}

async function showExportOffer(app: PreviewPage): Promise<void> {
  const firstUnexportedChangeAt = '2027-01-09T12:00:00.000Z';
  await relaunchWith(app, { firstUnexportedChangeAt, lastExportedAt: undefined });
  await app.waitForText('Keep a copy of your records');
}

export const scenes: Scene[] = [
  {
    name: 'backupExport-empty',
    query: '',
    prepare: (app) => app.pressControls('I understand', 'Settings', 'Export backup'),
  },
  {
    name: 'backupExport-records',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => app.pressControls('Settings', 'Export backup'),
  },
  {
    name: 'backupExport-attachments',
    query: '',
    prepare: async (app) => {
      await restoreArchive(app);
      await app.pressControls('Settings', 'Export backup');
    },
  },
  {
    name: 'backupExport-long-text',
    query: LONG_TEXT_QUERY,
    prepare: (app) => app.pressControls('Settings', 'Export backup'),
  },
  {
    name: 'backupExport-done',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.pressControls('Settings', 'Export backup', 'Export backup');
      await app.waitForText('Your backup is ready');
    },
  },
  {
    name: 'backupExport-error',
    query: `${HOUSEHOLD_QUERY}&fail=files`,
    prepare: async (app) => {
      await app.pressControls('Settings', 'Export backup', 'Export backup');
      await app.waitForText('The backup wasn’t made');
    },
  },
  {
    name: 'backupExport-refused',
    query: FREE_QUERY,
    prepare: async (app) => {
      const claimId = 'claim-upset-stomach';
      const damagedItem = {
        id: 'item',
        claimId,
        title: 'X-rays',
        imageUris: [],
        pdfAttachments: [],
      };
      await relaunchWith(app, {}, { evidenceItems: JSON.stringify({ item: damagedItem }) });
      await app.pressControls('Settings', 'Export backup', 'Export backup');
      await app.waitForText('Export raw data');
    },
  },
  {
    name: 'backupRestore-empty',
    query: '',
    prepare: (app) => app.pressControls('I understand', 'Restore backup'),
  },
  {
    name: 'backupRestore-review',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => reviewFile(app, ARCHIVE),
  },
  {
    name: 'backupRestore-missing',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => reviewFile(app, RECORDS),
  },
  {
    name: 'backupRestore-loading',
    query: '',
    prepare: async (app) => {
      await app.pressControls('I understand', 'Restore backup');
      await chooseFile(app, ARCHIVE, 'Ready to restore');
      // Only the first of the three files is ever moved.
      await app.page.evaluate(() => {
        const { fileStore } = window.preview.services;
        const { moveFile } = fileStore;
        fileStore.moveFile = (sourceUri, destinationUri) => {
          fileStore.moveFile = () => new Promise(() => undefined);
          return moveFile(sourceUri, destinationUri);
        };
      });
      await app.pressControl('Restore this backup');
      await app.waitForText('33%');
    },
  },
  {
    name: 'backupRestore-error',
    query: '',
    prepare: async (app) => {
      await app.pressControls('I understand', 'Restore backup');
      await chooseFile(app, ARCHIVE.subarray(0, 1000), 'This file can’t be restored');
    },
  },
  {
    name: 'dataDeletion-filled',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => app.pressControls('Settings', 'Delete all data'),
  },
  {
    name: 'dataDeletion-error',
    query: `${HOUSEHOLD_QUERY}&fail=write`,
    prepare: async (app) => {
      await app.pressControls('Settings', 'Delete all data');
      await app.typeText('Type DELETE to confirm', 'DELETE');
      await app.pressControl('Delete all data');
    },
  },
  { name: 'recovery-no-snapshot', query: `${HOUSEHOLD_QUERY}&fail=unreadable` },
  {
    name: 'recovery-snapshot',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await takeSnapshot(app);
      await relaunchWith(app, {}, { claims: '{"cut' });
      await app.waitForText('Automatic copy');
    },
  },
  {
    name: 'recovery-older',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await takeSnapshot(app);
      await relaunchWith(app, { revision: 1 });
      await app.waitForText('Recent changes are missing');
    },
  },
  {
    name: 'recovery-newer-schema',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await relaunchWith(app, { schemaVersion: 99 });
      await app.waitForText('Update the app to continue');
    },
  },
  { name: 'home-export-offer', query: FREE_QUERY, prepare: showExportOffer },
  {
    name: 'home-read-only',
    query: FREE_QUERY,
    prepare: async (app) => {
      await showExportOffer(app);
      // A journal that cannot be removed fails both the commit and its rollback.
      await app.page.evaluate(() => {
        window.preview.services.recordStore.removeKey = () => undefined;
      });
      await app.pressControl('Not now');
      await app.waitForText('Changes can’t be saved right now');
    },
  },
];
