import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import {
  captureDevice,
  exportBytes,
  exportText,
  readAttachments,
  restoreContent,
} from '../../../test/backup/backupActions';
import { createFullContext, FULL_ATTACHMENTS } from '../../../test/backup/createFullContext';
import { createPet } from '../../../test/builders';
import {
  createTestContext,
  launchContext,
  type TestContext,
} from '../../../test/createTestContext';
import { policyReconciliationsAtom } from '../records/reconciliationAtoms';
import { collectionsAtom, policiesAtom } from '../records/recordAtoms';

const RUN_OPTIONS = { seed: 6, numRuns: 400 };
const FULL_COLLECTIONS = createFullContext().store.get(collectionsAtom);

/** Expects a refusal with a message that changed nothing, or else runs `checkRestoredData`. */
async function checkRestore(
  content: string | Uint8Array,
  checkRestoredData: (context: TestContext) => unknown,
) {
  const context = createTestContext({ records: { pets: [createPet({ id: 'other' })] } });
  const expectedDevice = captureDevice(context);

  const result = await restoreContent(context, content);

  if (result.ok) {
    await checkRestoredData(launchContext(context.services));
  } else {
    expect(result.errorCode).toBe('invalidInput');
    expect(captureDevice(context)).toEqual(expectedDevice);
  }
}

function createByteMutations(bytes: Uint8Array) {
  // Half of the changes hit the last 400 bytes, which hold the central directory of a ZIP.
  const index = fc.oneof(
    fc.nat(bytes.length - 1),
    fc.integer({ min: bytes.length - 400, max: bytes.length - 1 }),
  );
  const changes = fc.array(fc.tuple(index, fc.nat(255)), { minLength: 1, maxLength: 3 });
  return fc.oneof(
    index.map((length) => bytes.slice(0, length)),
    changes.map((pairs) => {
      const copy = Uint8Array.from(bytes);
      for (const [position, value] of pairs) copy[position] = value;
      return copy;
    }),
  );
}

function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

async function expectUsableData(context: TestContext) {
  for (const { id } of context.store.get(policiesAtom)) {
    for (const { expectedCents } of context.store.get(policyReconciliationsAtom(id)).values()) {
      expect(Number.isSafeInteger(expectedCents) && expectedCents >= 0).toBe(true);
    }
  }
  expect(await exportText(context)).toContain('"pet-1"');
}

test.each([
  ['stored', (archive: Uint8Array) => archive],
  ['deflated', (archive: Uint8Array) => zipSync(unzipSync(archive), { mtime: '2027-01-10' })],
])('a damaged %s ZIP is refused or restores only original content', async (_name, repack) => {
  const archive = repack(await exportBytes(createFullContext(), 'withAttachments'));

  await fc.assert(
    fc.asyncProperty(createByteMutations(archive), (content) =>
      checkRestore(content, (context) => {
        expect(context.store.get(collectionsAtom)).toEqual(FULL_COLLECTIONS);
        expect(FULL_ATTACHMENTS).toMatchObject(readAttachments(context));
      }),
    ),
    RUN_OPTIONS,
  );
});

test('JSON with damaged bytes is refused or restores usable data', async () => {
  const bytes = await exportBytes(createFullContext(), 'recordsOnly');

  await fc.assert(
    fc.asyncProperty(createByteMutations(bytes), (content) =>
      checkRestore(content, expectUsableData),
    ),
    RUN_OPTIONS,
  );
});

test('JSON with a replaced or removed value is refused or restores usable data', async () => {
  const text = await exportText(createFullContext());
  const values = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.integer(),
    fc.constantFrom(undefined, 0, '__proto__', 'toString', '0000-01-01', '9999-12-31'),
  );

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...listPaths(JSON.parse(text))), values, (path, value) => {
      const json = JSON.parse(text);
      path.slice(0, -1).reduce((parent, key) => parent[key], json)[path.at(-1)] = value;
      return checkRestore(JSON.stringify(json), expectUsableData);
    }),
    RUN_OPTIONS,
  );
});
