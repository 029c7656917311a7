import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

// The app does arithmetic on the user's entries and never asserts a right to money.
const FORBIDDEN_WORD_PATTERN = /\b(owed|entitled)\b/i;

const sourcePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (filePath) => /\.(tsx?|json)$/.test(filePath) && !/\.test\.tsx?$/.test(filePath),
);

test('scans the domain, the screens and the packet', () => {
  const directoryNames = sourcePaths.map((filePath) => filePath.split(path.sep)[0]);

  expect(directoryNames).toEqual(expect.arrayContaining(['domain', 'screens', 'packet']));
});

test('no source file says "owed" or "entitled"', () => {
  const violations = sourcePaths.flatMap((filePath) =>
    readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8')
      .split('\n')
      .filter((line) => FORBIDDEN_WORD_PATTERN.test(line))
      .map((line) => `${filePath}: ${line.trim()}`),
  );

  expect(violations).toEqual([]);
});
