import { createFullContext } from '../../../test/backup/createFullContext';
import { createCurrentBackup } from '../../state/backup/createCurrentBackup';
import { parseBackup, serializeBackup } from './backupFormat';

const BACKUP = createCurrentBackup(createFullContext());
const TEXT = serializeBackup(BACKUP);

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeNonAscii(text: string) {
  return text.replace(/[\u0080-\uffff]/g, (character) => {
    return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  });
}

test.each([
  ['no change', TEXT],
  ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', TEXT.replaceAll('\n', '\r')],
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['reordered keys', JSON.stringify(JSON.parse(TEXT), reverseKeys)],
  ['instants without milliseconds', TEXT.replaceAll('.000Z', 'Z')],
  ['instants with an offset', TEXT.replaceAll('T12:00:00.000Z', 'T17:30:00+05:30')],
  ['escaped characters', escapeNonAscii(TEXT)],
])('reads the same backup with %s', (_description, text) => {
  expect(parseBackup(text)).toEqual(BACKUP);
});

test('keeps a replacement character that the user typed', () => {
  const backup = structuredClone(BACKUP);
  backup.collections.pets['pet-1'].name = 'Bis\\\uFFFDcuit';

  expect(parseBackup(serializeBackup(backup))).toEqual(backup);
});

test.each([
  ['an empty file', '', 'It is empty.'],
  ['a truncated file', TEXT.slice(0, 500), 'It is cut off or isn’t valid JSON.'],
  ['a CSV file', 'date,amount\n2026-01-01,5', 'It isn’t a backup from this app.'],
  ['other JSON', '{"pets":[]}', 'It isn’t a backup from this app.'],
  ['JSON null', 'null', 'It isn’t a backup from this app.'],
  [
    'Latin-1 text',
    TEXT.replace('è', Buffer.from('è', 'latin1').toString()),
    'It isn’t UTF-8 text.',
  ],
  ['UTF-16 text', Buffer.from(TEXT, 'utf16le').toString(), 'It isn’t UTF-8 text.'],
  [
    'a newer schema',
    TEXT.replace('"schemaVersion": 1', '"schemaVersion": 2'),
    'It was made by a newer version of the app.',
  ],
  [
    'a missing schema version',
    TEXT.replace('"schemaVersion": 1,', ''),
    'It has a missing or invalid value for “meta.schemaVersion”.',
  ],
])('refuses %s', (_description, text, expectedMessage) => {
  expect(() => parseBackup(text)).toThrow(expectedMessage);
});
