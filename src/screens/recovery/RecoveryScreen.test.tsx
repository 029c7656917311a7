import { screen, waitFor } from '@testing-library/react-native';

import { exportBytes } from '../../../test/backup/backupActions';
import { createFullContext } from '../../../test/backup/createFullContext';
import { createPet, createPolicy } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { pressControl, pressDialogButton, typeText } from '../../../test/userActions';
import { takeSnapshot } from '../../state/recovery/takeSnapshot';

function createDevice() {
  return createTestContext({ records: { pets: [createPet()] }, meta: { revision: 5 } });
}

async function launchUnreadableStore({ services } = createDevice()) {
  services.recordStore.setString('claims', '{"cut');
  await renderApp({ services });
  return services;
}

async function launchWithMeta(services: FakeServices, patch: object) {
  const meta = JSON.parse(services.recordStore.getString('meta'));
  services.recordStore.setString('meta', JSON.stringify({ ...meta, ...patch }));
  await renderApp({ services });
}

test('restores the snapshot of an unreadable store', async () => {
  const device = createDevice();
  await takeSnapshot(device);
  const services = await launchUnreadableStore(device);

  await pressControl('Restore this copy');
  await pressDialogButton(services, 'Restore');

  expect(screen.getByText('Your pets')).toBeOnTheScreen();
});

test('restores a backup file when there is no snapshot', async () => {
  const content = await exportBytes(createDevice(), 'recordsOnly');
  const services = await launchUnreadableStore();
  services.documentPicker.nextDocument = { name: 'backup.json', content };
  await pressControl('Restore backup');
  await pressControl('Choose backup file');
  await screen.findByText('Export data first');

  await pressControl('Restore this backup');
  await pressDialogButton(services, 'Replace');

  expect(await screen.findByText('Your pets')).toBeOnTheScreen();
});

test('shares the raw data', async () => {
  const { shareSheet } = await launchUnreadableStore();

  await pressControl('Export raw data');

  await waitFor(() =>
    expect(shareSheet.sharedDocuments).toMatchObject([
      { title: 'pet-claims-raw-data-2027-01-10.zip' },
    ]),
  );
});

test('opens the records when a second attempt can read them', async () => {
  const { recordStore } = await launchUnreadableStore();
  recordStore.setString('claims', '{}');

  await pressControl('Try again');

  expect(screen.getByText('Your pets')).toBeOnTheScreen();
});

test('starts over through Delete all data', async () => {
  await launchUnreadableStore();
  await pressControl('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');

  await pressControl('Delete all data');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('continues with a store that is older than the snapshot', async () => {
  const device = createDevice();
  await takeSnapshot(device);
  await launchWithMeta(device.services, { revision: 4 });

  await pressControl('Continue without the changes');
  await pressDialogButton(device.services, 'Continue');

  expect(screen.getByText('Your pets')).toBeOnTheScreen();
});

test('asks for an update, and offers no snapshot, for a newer schema', async () => {
  const device = createDevice();
  await takeSnapshot(device);

  await launchWithMeta(device.services, { schemaVersion: 2 });

  expect(screen.getByText('Update the app to continue')).toBeOnTheScreen();
  expect(screen.queryByText('Automatic copy')).not.toBeOnTheScreen();
});

test('offers the snapshot when a damaged record makes Home fail', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const device = createFullContext();
  await takeSnapshot(device);
  const damagedPolicy = { ...createPolicy(), termChanges: null };
  device.services.recordStore.setString('policies', JSON.stringify({ 'policy-1': damagedPolicy }));

  await renderApp({ services: device.services });

  expect(screen.getByRole('button', { name: 'Restore this copy' })).toBeOnTheScreen();
});
