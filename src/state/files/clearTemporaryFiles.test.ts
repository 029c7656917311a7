import { createFullContext } from '../../../test/backup/createFullContext';
import { clearTemporaryFiles } from './clearTemporaryFiles';

test('deletes temporary files and no attachment', () => {
  const context = createFullContext();
  const { fileStore } = context.services;
  fileStore.writeFile(fileStore.getFileUri('temporary', 'packet.pdf'), 'content');

  clearTemporaryFiles(context);

  expect(fileStore.listFileNames('temporary')).toEqual([]);
  expect(fileStore.listFileNames('attachments')).toHaveLength(3);
});
