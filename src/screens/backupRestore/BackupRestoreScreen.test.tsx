import { act, screen } from '@testing-library/react-native';

import { exportBytes } from '../../../test/backup/backupActions';
import { createFullContext } from '../../../test/backup/createFullContext';
import { createPet } from '../../../test/builders';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { pressControl, pressDialogButton } from '../../../test/userActions';

const BACKUP_PET_NAME = 'Crème Brûlée 🐶';

let archive: Uint8Array;

beforeAll(async () => {
  archive = await exportBytes(createFullContext(), 'withAttachments');
});

async function chooseFile(services: FakeServices, content: Uint8Array) {
  services.documentPicker.nextDocument = { name: 'backup.zip', content };
  await pressControl('Restore backup');
  await pressControl('Choose backup file');
}

async function reviewOnEmptyPhone() {
  const { services } = await renderApp({ records: {} });
  await chooseFile(services, archive);
  await screen.findByText('Ready to restore');
  return services;
}

async function reviewOnUsedPhone() {
  const { services } = await renderApp({ records: { pets: [createPet({ name: 'Juniper' })] } });
  await pressControl('Settings');
  await chooseFile(services, archive);
  await screen.findByText('Ready to restore');
  return services;
}

test('shows what the file holds before anything changes', async () => {
  await reviewOnEmptyPhone();

  expect(screen.getByText('1 pet, 1 policy and 2 claims')).toBeOnTheScreen();
  expect(screen.getByText('3 attachments')).toBeOnTheScreen();
});

test('restores from the empty Home without a further question', async () => {
  await reviewOnEmptyPhone();

  await pressControl('Restore this backup');

  await screen.findByText('Your pets');
  expect(screen.getByText(BACKUP_PET_NAME)).toBeOnTheScreen();
});

test('replaces the current records after a confirmation', async () => {
  const services = await reviewOnUsedPhone();
  await pressControl('Restore this backup');

  await pressDialogButton(services, 'Replace');

  await screen.findByText('Your pets');
  expect(screen.queryByText('Juniper')).not.toBeOnTheScreen();
});

test('keeps the current records when the confirmation is cancelled', async () => {
  const services = await reviewOnUsedPhone();
  await pressControl('Restore this backup');

  await pressDialogButton(services, 'Cancel');

  expect(screen.getByText('Ready to restore')).toBeOnTheScreen();
  expect(services.recordStore.getString('pets')).toContain('Juniper');
});

test('restores the attachments after the current data was exported first', async () => {
  const services = await reviewOnUsedPhone();
  await pressControl('Back up first');
  await pressControl('Export backup');
  await screen.findByText('Your backup is ready');
  await pressControl('Done');

  await pressControl('Restore this backup');
  await pressDialogButton(services, 'Replace');

  await screen.findByText('Your pets');
  expect(services.fileStore.listFileNames('attachments')).toHaveLength(3);
});

test('names the cause for a truncated file', async () => {
  const { services } = await renderApp({ records: {} });

  await chooseFile(services, archive.slice(0, 1000));

  expect(await screen.findByText(/The ZIP file is cut off or damaged/)).toBeOnTheScreen();
});

test('explains a restore that failed on a full disk', async () => {
  const services = await reviewOnEmptyPhone();
  services.recordStore.isDiskFull = true;

  await pressControl('Restore this backup');

  expect(await screen.findByText('The backup wasn’t restored')).toBeOnTheScreen();
});

test('stops a restore in progress on Cancel', async () => {
  const { fileStore } = await reviewOnEmptyPhone();
  const { moveFile } = fileStore;
  let resumeMove: () => void;
  const moveResumed = new Promise<void>((resolve) => (resumeMove = resolve));
  fileStore.moveFile = (...uris) => moveResumed.then(() => moveFile(...uris));
  await pressControl('Restore this backup');

  await pressControl('Cancel');
  await act(async () => resumeMove());

  await screen.findByText('Bring your records back');
  expect(fileStore.files.size).toBe(0);
});
