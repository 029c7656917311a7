import { shareAsync } from 'expo-sharing';

import { createNativeShareSheet } from './createNativeShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { uri: 'file:///backup.zip', mimeType: 'application/zip', title: 'Backup' };

beforeEach(() => shareAsync.mockReset().mockResolvedValue(undefined));

test('shares the document with its type and title', async () => {
  await createNativeShareSheet().shareDocument(BACKUP);

  expect(shareAsync.mock.calls).toEqual([
    ['file:///backup.zip', { mimeType: 'application/zip', dialogTitle: 'Backup' }],
  ]);
});

test('opens one sheet for concurrent calls', async () => {
  const { shareDocument } = createNativeShareSheet();

  await Promise.all([shareDocument(BACKUP), shareDocument(BACKUP)]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('opens the sheet again after a failure', async () => {
  const { shareDocument } = createNativeShareSheet();
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));
  await expect(shareDocument(BACKUP)).rejects.toThrow('Failed to share the file');

  await shareDocument(BACKUP);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});
