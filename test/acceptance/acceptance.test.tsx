import { COLLECTION_NAMES } from '../../src/domain/records/collections';
import { readStoredRecords } from '../readStoredRecords';
import { createTestingLibraryDriver } from './createTestingLibraryDriver';
import { defineScenarios } from './defineScenarios';
import {
  addFirstClaim,
  addPhotoAndReturnHome,
  deleteAllData,
  recordPayment,
  startAsProUser,
} from './scenarioSteps';

const app = createTestingLibraryDriver();

function readRecordsAndFiles() {
  const services = app.getServices();
  const { fileStore } = services;
  return {
    collections: COLLECTION_NAMES.map((name) => readStoredRecords(services, name)),
    files: fileStore.listFileNames('attachments').map((fileName) => ({
      fileName,
      bytes: fileStore.files.get(fileStore.getFileUri('attachments', fileName)),
    })),
  };
}

async function exportBackup() {
  await app.pressHeaderButton('Settings');
  await app.pressText('Export backup');
  await app.pressText('Export backup');
  await app.expectText('Your backup is ready');
  await app.pressText('Done');
  await app.navigateBack();
  return app.getServices().shareSheet.sharedDocuments[0].content;
}

async function restoreBackup(content) {
  app.getServices().documentPicker.nextDocument = { name: 'backup.zip', content };
  await app.pressText('Restore backup');
  await app.pressText('Choose backup file');
  await app.pressText('Restore this backup');
  await app.expectText('Your pets');
}

defineScenarios(app);

// Not run by Detox, which cannot operate the system's file picker.
test('export, Delete all data and restore bring back equal records and files', async () => {
  await startAsProUser(app);
  await addFirstClaim(app);
  await recordPayment(app, '550.00');
  await addPhotoAndReturnHome(app);
  const original = readRecordsAndFiles();
  expect(original.collections).not.toContainEqual([]);
  expect(original.files).toHaveLength(1);
  const archive = await exportBackup();
  await deleteAllData(app);
  await app.pressText('I understand');

  await restoreBackup(archive);

  expect(readRecordsAndFiles()).toEqual(original);
});
