import { createFakeFileStore } from '../../../test/fakes/createFakeFileStore';
import { hasEqualContent } from './hasEqualContent';

const LENGTH = 256 * 1024 + 3;

test.each([
  ['the same bytes', new Uint8Array(LENGTH), true],
  ['another last byte', new Uint8Array(LENGTH).fill(1, -1), false],
  ['one more zero byte', new Uint8Array(LENGTH + 1), false],
])('compares a file with one that has %s', (_description, content, isEqual) => {
  const fileStore = createFakeFileStore();
  fileStore.writeFile('first', new Uint8Array(LENGTH));
  fileStore.writeFile('second', content);

  expect(hasEqualContent(fileStore, 'first', 'second')).toBe(isEqual);
});
