import { unwrapResult } from '../../../test/backup/backupActions';
import { createPet } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { SUCCESS } from '../commandResult';
import { metaAtom } from '../records/recordAtoms';
import { runTransaction } from '../transaction/runTransaction';
import { createBackupFile } from './createBackupFile';
import { shareBackupFile } from './shareBackupFile';

const CHANGED_AT = '2026-12-01T00:00:00.000Z';

async function createContextWithFile() {
  const context = createTestContext({ meta: { firstUnexportedChangeAt: CHANGED_AT } });
  return { context, file: unwrapResult(await createBackupFile(context, 'recordsOnly')) };
}

test('records the export after the share sheet closes', async () => {
  const { context, file } = await createContextWithFile();

  await shareBackupFile(context, file);

  expect(context.store.get(metaAtom)).toMatchObject({
    lastExportedAt: new Date(2027, 0, 10, 12).toISOString(),
    firstUnexportedChangeAt: undefined,
  });
});

test('keeps a change made after the file was written as unexported', async () => {
  const { context, file } = await createContextWithFile();
  runTransaction(context, (transaction) => {
    transaction.putRecord('pets', createPet());
    return SUCCESS;
  });

  await shareBackupFile(context, file);

  expect(context.store.get(metaAtom).firstUnexportedChangeAt).toBe(CHANGED_AT);
});

test('records no export when the share sheet fails', async () => {
  const { context, file } = await createContextWithFile();
  context.services.shareSheet.isFailing = true;

  await shareBackupFile(context, file);

  expect(context.store.get(metaAtom).lastExportedAt).toBeUndefined();
});

test('succeeds while the record store cannot be written', async () => {
  const { context, file } = await createContextWithFile();
  context.services.recordStore.isDiskFull = true;

  expect(await shareBackupFile(context, file)).toEqual(SUCCESS);
});
