import { unzipSync, type Zippable, zipSync } from 'fflate';

import { exportBytes, readAttachments, restoreContent } from '../../../test/backup/backupActions';
import { createFullContext, FULL_ATTACHMENTS } from '../../../test/backup/createFullContext';
import { createTestContext } from '../../../test/createTestContext';
import { collectionsAtom } from '../../state/records/recordAtoms';

const METADATA = Uint8Array.from([0, 5, 22, 7]);

let archive: Uint8Array;
let entries: Record<string, Uint8Array>;

beforeAll(async () => {
  archive = await exportBytes(createFullContext(), 'withAttachments');
  entries = unzipSync(archive);
});

function renameEntries(getName: (name: string) => string): Zippable {
  return Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [getName(name), bytes]));
}

/** Returns a copy of `zip` after `patchHeader` has changed the directory header of `entryName`. */
function patchDirectory(zip: Uint8Array, entryName: string, patchHeader: (header: Buffer) => void) {
  const bytes = Buffer.from(zip);
  patchHeader(bytes.subarray(bytes.lastIndexOf(entryName) - 46));
  return bytes;
}

function declareSize(zip: Uint8Array, entryName: string, sizeBytes: number) {
  return patchDirectory(zip, entryName, (header) => header.writeUInt32LE(sizeBytes, 24));
}

test.each([
  ['deflated entries', () => zipSync(entries)],
  ['stored entries', () => zipSync(entries, { level: 0 })],
  ['a top-level directory', () => zipSync({ 'Sauvegarde été': entries })],
  ['backslashes', () => zipSync(renameEntries((name) => `copy\\${name.replace('/', '\\')}`))],
  [
    'macOS metadata',
    () =>
      zipSync({
        copy: { ...entries, '.DS_Store': METADATA },
        __MACOSX: { copy: { '._backup.json': METADATA, 'attachments/._photo.jpg': METADATA } },
      }),
  ],
  [
    'entries that point outside the directory',
    () =>
      zipSync({
        ...entries,
        '../snapshots/snapshot-9.json': METADATA,
        'attachments/../photo.jpg': METADATA,
        '/attachments/photo.jpg': METADATA,
      }),
  ],
])('restores the same from a ZIP with %s', async (_description, createZip) => {
  const context = createTestContext();

  await restoreContent(context, createZip());

  expect(context.store.get(collectionsAtom)).toEqual(
    createFullContext().store.get(collectionsAtom),
  );
  expect(readAttachments(context)).toEqual(FULL_ATTACHMENTS);
  expect(context.services.fileStore.files.size).toBe(3);
});

test('restores a deflated file of many chunks', async () => {
  let state = 1;
  const content = Uint8Array.from({ length: 900_000 }, () => (state = (state * 75) % 65_537) % 16);
  const context = createTestContext();

  await restoreContent(context, zipSync({ ...entries, 'attachments/photo.jpg': content }));

  expect(Buffer.compare(readAttachments(context)['photo.jpg'], content)).toBe(0);
});

test.each([
  ['is truncated', () => archive.slice(0, -30), 'The ZIP file is cut off or damaged.'],
  ['is foreign', () => zipSync({ 'a.txt': METADATA }), 'The ZIP file has no “backup.json”'],
  ['has two backups', () => zipSync({ a: entries, b: entries }), 'holds more than one backup.'],
  [
    'has an attachment twice',
    () => zipSync({ ...entries, 'attachments\\photo.jpg': METADATA }),
    'The ZIP file holds “photo.jpg” more than once.',
  ],
  [
    'has a changed byte',
    () => Buffer.from(Buffer.from(archive).toString('latin1').replace('%PDF', '%PDG'), 'latin1'),
    '“attachments/letter.pdf” in the ZIP file is damaged.',
  ],
  [
    'is encrypted',
    () => patchDirectory(archive, 'backup.json', (header) => header.writeUInt16LE(1, 8)),
    'The ZIP file has a password.',
  ],
  [
    'uses LZMA',
    () => patchDirectory(archive, 'backup.json', (header) => header.writeUInt16LE(14, 10)),
    'uses a kind of compression that the app can’t read.',
  ],
  [
    'declares records above the limit',
    () => declareSize(archive, 'backup.json', 51 * 1024 ** 2),
    'The records are over the limit of 50 MB.',
  ],
  [
    'declares an attachment above the limit',
    () => declareSize(archive, 'attachments/letter.pdf', 26 * 1024 ** 2),
    '“letter.pdf” is over the limit of 25 MB.',
  ],
  [
    'expands past its declared size',
    () => {
      const zip = zipSync({ ...entries, 'attachments/photo.jpg': new Uint8Array(5_000_000) });
      return declareSize(zip, 'attachments/photo.jpg', 100);
    },
    '“attachments/photo.jpg” in the ZIP file is damaged.',
  ],
])(
  'refuses a ZIP that %s, and leaves no file',
  async (_description, createZip, expectedMessage) => {
    const context = createTestContext();

    const result = await restoreContent(context, createZip());

    expect(result).toMatchObject({ message: expect.stringContaining(expectedMessage) });
    expect(context.services.fileStore.files.size).toBe(0);
  },
);
