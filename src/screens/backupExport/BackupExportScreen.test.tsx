import { screen, waitFor } from '@testing-library/react-native';

import { renderFullApp } from '../../../test/backup/renderFullApp';
import { createClaim, createPet, createPolicy } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

async function openExport(rendering = renderFullApp()) {
  const { services } = await rendering;
  await pressControl('Settings');
  await pressControl('Export backup');
  return services;
}

async function exportBackup() {
  await pressControl('Export backup');
  await screen.findByText('Your backup is ready');
}

test('shares a ZIP by default when there are attachments', async () => {
  const { shareSheet } = await openExport();

  await exportBackup();

  expect(shareSheet.sharedDocuments).toMatchObject([{ mimeType: 'application/zip' }]);
});

test('shares JSON when Records only is chosen', async () => {
  const { shareSheet } = await openExport();
  await pressControl('Records only');

  await exportBackup();

  expect(shareSheet.sharedDocuments).toMatchObject([{ mimeType: 'application/json' }]);
});

test('shows the time of the export in Settings', async () => {
  await openExport();
  await exportBackup();

  await pressControl('Done');

  expect(screen.getByText('Last export: Jan 10, 2027, 12:00 PM')).toBeOnTheScreen();
});

test('previews the records in the viewer', async () => {
  const { documentViewer } = await openExport();

  await pressControl('Preview the records');

  await waitFor(() =>
    expect(documentViewer.viewedDocuments).toMatchObject([{ mimeType: 'application/json' }]),
  );
});

test('explains a preview that no app can show', async () => {
  const { documentViewer } = await openExport();
  documentViewer.isViewerInstalled = false;

  await pressControl('Preview the records');

  expect(await screen.findByText(/No app on this phone opens/)).toBeOnTheScreen();
});

test('explains an export that failed on a full disk', async () => {
  const { fileStore } = await openExport();
  fileStore.isDiskFull = true;

  await pressControl('Export backup');

  expect(await screen.findByText('The backup wasn’t made')).toBeOnTheScreen();
});

test('offers the raw data when the records cannot be backed up', async () => {
  const records = { pets: [createPet()], policies: [createPolicy({ endDate: '2020-01-01' })] };
  const services = await openExport(renderApp({ records }));
  await pressControl('Export backup');
  await screen.findByText('The backup wasn’t made');

  await pressControl('Export raw data');

  await waitFor(() => expect(services.shareSheet.sharedDocuments).toHaveLength(1));
});

test('says that the backup has not left the phone when sharing fails', async () => {
  const { shareSheet } = await openExport();
  shareSheet.isFailing = true;

  await pressControl('Export backup');

  expect(await screen.findByText('The backup is still only on this phone')).toBeOnTheScreen();
});

test('has nothing to export without a pet', async () => {
  await openExport(renderApp({ records: {} }));

  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
});

describe('the offer on Home', () => {
  const OFFER_TITLE = 'Keep a copy of your records';

  function renderDueOffer() {
    return renderApp({
      records: {
        pets: [createPet()],
        policies: [createPolicy()],
        claims: [createClaim({ status: 'submitted' })],
      },
      meta: { firstUnexportedChangeAt: '2027-01-09T12:00:00.000Z' },
    });
  }

  test('appears after the first sent claim', async () => {
    await renderDueOffer();

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('goes after an export', async () => {
    await renderDueOffer();
    await pressControl('Export backup');
    await exportBackup();

    await pressControl('Done');

    expect(screen.getByText('Your pets')).toBeOnTheScreen();
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });

  test('goes after Not now', async () => {
    await renderDueOffer();

    await pressControl('Not now');

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });

  test('still exports while a failed rollback keeps the store read-only', async () => {
    const { services } = await renderDueOffer();
    services.recordStore.removeKey = () => undefined;
    await pressControl('Not now');
    expect(screen.getByText('Changes can’t be saved right now')).toBeOnTheScreen();

    await pressControl('Export backup');
    await exportBackup();

    expect(services.shareSheet.sharedDocuments).toHaveLength(1);
  });
});
