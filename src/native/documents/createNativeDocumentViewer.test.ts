import { viewDocument } from '@react-native-documents/viewer';

import { createNativeDocumentViewer } from './createNativeDocumentViewer';

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: (error) => error instanceof Error && 'code' in error,
  viewDocument: jest.fn(),
}));

const PACKET = { uri: 'file:///packet.pdf', mimeType: 'application/pdf', title: 'Appeal packet' };
const viewer = createNativeDocumentViewer();

function mockRejection(code) {
  viewDocument.mockRejectedValue(Object.assign(new Error(code), { code }));
}

test('opens the document with its type and title', async () => {
  viewDocument.mockResolvedValue(null);

  expect(await viewer.viewDocument(PACKET)).toBe('opened');
  expect(viewDocument.mock.lastCall).toEqual([
    { uri: 'file:///packet.pdf', mimeType: 'application/pdf', headerTitle: 'Appeal packet' },
  ]);
});

test('reports that no app can show the file', async () => {
  mockRejection('UNABLE_TO_OPEN_FILE_TYPE');

  expect(await viewer.viewDocument(PACKET)).toBe('noViewerInstalled');
});

test('rejects on any other error', async () => {
  mockRejection('NULL_PRESENTER');

  await expect(viewer.viewDocument(PACKET)).rejects.toThrow('NULL_PRESENTER');
});
