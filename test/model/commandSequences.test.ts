import fc from 'fast-check';

import { createDataset } from '../../src/state/records/dataset';
import { committedStateAtom, datasetAtom } from '../../src/state/records/datasetAtom';
import { collectionsAtom } from '../../src/state/records/recordAtoms';
import { checkIntegrity } from '../../src/storage/validation/checkIntegrity';
import { exportBytes, readAttachments, restoreContent } from '../backup/backupActions';
import { createFullContext } from '../backup/createFullContext';
import { createTestContext, launchContext } from '../createTestContext';
import { createRandomChoices } from './randomChoices';
import { createRandomCommands } from './randomCommands';

const RUN_OPTIONS = { seed: 6, numRuns: 25 };
const SEQUENCE_LENGTH = 80;
/** These remove most of the records, so a sequence runs them only near its end. */
const CASCADING_COMMAND_NAMES = ['deletePet', 'deletePolicy', 'deleteClaim'];
const CASCADE_START_INDEX = 70;

/** Runs a random sequence on a new device, and calls `onSuccess` after each accepted command. */
function runSequence(generate, onSuccess = () => undefined) {
  const context = createFullContext();
  const random = createRandomChoices(generate, context);
  const commands = createRandomCommands(context, random);
  const { clock } = context.services;
  for (let index = 0; index < SEQUENCE_LENGTH; index += 1) {
    const commandName = random.chooseValue(Object.keys(commands));
    if (index < CASCADE_START_INDEX && CASCADING_COMMAND_NAMES.includes(commandName)) continue;
    clock.now = new Date(clock.now.getTime() + random.chooseValue([-1000, 0, 1000]));
    if (commands[commandName]().ok) onSuccess(context, commandName);
  }
  return context;
}

function testSequences(title, checkSequence) {
  const property = fc.asyncProperty(fc.gen(), async (generate) => checkSequence(generate));
  test(title, () => fc.assert(property, RUN_OPTIONS));
}

function reverseKeys(recordsById) {
  return Object.fromEntries(Object.entries(recordsById).reverse());
}

test('every command succeeds in some sequence', () => {
  const acceptedNames = new Set();

  for (const generate of fc.sample(fc.gen(), RUN_OPTIONS)) {
    runSequence(generate, (_context, commandName) => acceptedNames.add(commandName));
  }

  expect(acceptedNames).toEqual(new Set(Object.keys(createRandomCommands(undefined, {}))));
});

testSequences('every reachable state passes the integrity check of a restore', (generate) => {
  runSequence(generate, ({ store }) => {
    expect(() => checkIntegrity(store.get(collectionsAtom))).not.toThrow();
  });
});

testSequences('an export restores equal records and files on another device', async (generate) => {
  const source = runSequence(generate);
  const target = createTestContext({ isPro: true });

  await restoreContent(target, await exportBytes(source, 'withAttachments'));

  expect(target.store.get(collectionsAtom)).toEqual(source.store.get(collectionsAtom));
  expect(readAttachments(target)).toEqual(readAttachments(source));
});

testSequences('a relaunch loads the same state', (generate) => {
  const { store, services } = runSequence(generate);

  expect(launchContext(services).store.get(committedStateAtom)).toEqual(
    store.get(committedStateAtom),
  );
});

testSequences('the updated indexes and reconciliations equal freshly built ones', (generate) => {
  runSequence(generate, ({ store }) => {
    const dataset = store.get(datasetAtom);
    expect(dataset).toEqual(createDataset(dataset.collections));
  });
});

testSequences('the indexes do not depend on the order of the stored keys', (generate) => {
  const { store } = runSequence(generate);
  const { collections, indexes } = store.get(datasetAtom);
  const reorderedCollections = Object.fromEntries(
    Object.entries(collections).map(([name, recordsById]) => [name, reverseKeys(recordsById)]),
  );

  expect(createDataset(reorderedCollections).indexes).toEqual(indexes);
});
