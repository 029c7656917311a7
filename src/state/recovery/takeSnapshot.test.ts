import { createPet, createPolicy } from '../../../test/builders';
import {
  createTestContext,
  launchContext,
  type TestContext,
} from '../../../test/createTestContext';
import { SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import { startSnapshots } from './startSnapshots';
import { takeSnapshot } from './takeSnapshot';

function renamePet(context: TestContext, name: string) {
  runTransaction(context, (transaction) => {
    transaction.putRecord('pets', createPet({ name }));
    return SUCCESS;
  });
}

function listSnapshotNames({ services }: TestContext) {
  return services.fileStore.listFileNames('snapshots');
}

async function emitState({ services }: TestContext, state: 'active' | 'background') {
  services.appLifecycle.emitState(state);
  await new Promise(setImmediate);
}

test.each([
  ['background', ['snapshot-1.json']],
  ['active', []],
] as const)(
  'after a change, the state %s leaves the snapshots %j',
  async (state, expectedNames) => {
    const context = createTestContext();
    startSnapshots(context);
    renamePet(context, 'Biscuit');

    await emitState(context, state);

    expect(listSnapshotNames(context)).toEqual(expectedNames);
  },
);

test('takes none after it is stopped', async () => {
  const context = createTestContext();
  renamePet(context, 'Biscuit');
  startSnapshots(context)();

  await emitState(context, 'background');

  expect(listSnapshotNames(context)).toEqual([]);
});

test('takes none on a fresh install', async () => {
  const context = createTestContext();

  await takeSnapshot(context);

  expect(listSnapshotNames(context)).toEqual([]);
});

test('writes nothing when nothing changed since the last snapshot', async () => {
  const context = createTestContext();
  renamePet(context, 'Biscuit');
  await takeSnapshot(context);
  const writeFile = jest.spyOn(context.services.fileStore, 'writeFile');

  await takeSnapshot(context);

  expect(writeFile).not.toHaveBeenCalled();
});

test('keeps the last two, by numeric revision', async () => {
  const context = createTestContext({ meta: { revision: 7 } });

  for (const name of ['A', 'B', 'C']) {
    renamePet(context, name);
    await takeSnapshot(context);
  }

  expect(listSnapshotNames(context)).toEqual(['snapshot-9.json', 'snapshot-10.json']);
});

test('keeps only the earlier snapshot when the rename fails', async () => {
  const context = createTestContext();
  renamePet(context, 'A');
  await takeSnapshot(context);
  renamePet(context, 'B');
  jest.spyOn(context.services.fileStore, 'moveFile').mockRejectedValue(new Error('rename failed'));

  await takeSnapshot(context);

  expect(listSnapshotNames(context)).toEqual(['snapshot-1.json']);
});

test('takes none during recovery', async () => {
  const { services } = createTestContext({ records: { pets: [createPet()] } });
  services.recordStore.setString('pets', 'damaged');
  const context = launchContext(services);

  await takeSnapshot(context);

  expect(listSnapshotNames(context)).toEqual([]);
});

test('writes no snapshot of a damaged record', async () => {
  const context = createTestContext({
    records: { pets: [createPet()], policies: [createPolicy({ ratePct: undefined })] },
  });

  await takeSnapshot(context);

  expect(listSnapshotNames(context)).toEqual([]);
});
