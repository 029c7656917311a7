import { readFileSync } from 'node:fs';
import path from 'node:path';

import { reconciliationAtom } from '../../src/state/records/reconciliationAtoms';
import { collectionsAtom } from '../../src/state/records/recordAtoms';
import { createTestContext, launchContext } from '../createTestContext';
import { createFakeServices } from '../fakes/createFakeServices';
import { readAttachments, restoreContent } from './backupActions';
import { FULL_ATTACHMENTS } from './createFullContext';

// The fixtures stand for data on users' phones. Once a schema is released, its fixtures never change.

function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../fixtures/schema1', fileName));
}

const EXPECTED_COLLECTIONS = JSON.parse(readFixture('backup.json').toString()).collections;

function launchFixtureStore() {
  const services = createFakeServices();
  const values: Record<string, string> = JSON.parse(readFixture('store.json').toString());
  for (const [key, value] of Object.entries(values)) services.recordStore.setString(key, value);
  return launchContext(services);
}

test('the schema 1 store opens with every record', () => {
  expect(launchFixtureStore().store.get(collectionsAtom)).toEqual(EXPECTED_COLLECTIONS);
});

test('the schema 1 store gives the same figures', () => {
  expect(launchFixtureStore().store.get(reconciliationAtom('claim-1'))).toMatchObject({
    billedCents: 107_200,
    expectedCents: 60_000,
    paidCents: 55_000,
  });
});

// backup-repacked.zip is backup.zip after Info-ZIP's `zip -r -fz`: deflated, nested and ZIP64.
test.each([
  ['backup.json', {}],
  ['backup.zip', FULL_ATTACHMENTS],
  ['backup-repacked.zip', FULL_ATTACHMENTS],
])('the schema 1 %s restores every record and file', async (fileName, expectedAttachments) => {
  const context = createTestContext();

  await restoreContent(context, readFixture(fileName));

  expect(context.store.get(collectionsAtom)).toEqual(EXPECTED_COLLECTIONS);
  expect(readAttachments(context)).toEqual(expectedAttachments);
});
