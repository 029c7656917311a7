import { createMMKV } from 'react-native-mmkv';

import { createNativeKeyValueStore } from './createNativeKeyValueStore';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

/** Like MMKV, appends every value to `fileContent` and on `clearAll` only resets the write offset. */
function mockInstance() {
  const values = new Map();
  let writeOffset = 0;
  const instance = {
    fileContent: '',
    get length() {
      return values.size;
    },
    getString: (key) => values.get(key),
    set: (key, value) => {
      values.set(key, value);
      const { fileContent } = instance;
      instance.fileContent =
        fileContent.slice(0, writeOffset) + value + fileContent.slice(writeOffset + value.length);
      writeOffset += value.length;
    },
    remove: (key) => values.delete(key),
    clearAll: () => {
      values.clear();
      writeOffset = 0;
      instance.fileContent = instance.fileContent.slice(0, 16 * 1024);
    },
  };
  createMMKV.mockReset().mockReturnValue(instance);
  return instance;
}

test('opens the instance once, with recovery from a bad checksum', () => {
  mockInstance();
  const store = createNativeKeyValueStore('records');

  store.getString('pets');
  store.getString('claims');

  expect(createMMKV.mock.calls).toEqual([
    [{ id: 'records', recoveryStrategy: 'recover-on-error' }],
  ]);
});

test('throws a failure to open from the first read', () => {
  createMMKV.mockReset().mockImplementation(() => {
    throw new Error('Failed to create MMKV instance!');
  });
  const store = createNativeKeyValueStore('records');

  expect(() => store.getString('pets')).toThrow('Failed to create MMKV instance!');
});

test('removes only the given key', () => {
  mockInstance();
  const store = createNativeKeyValueStore('records');
  store.setString('pets', 'a');
  store.setString('claims', 'b');

  store.removeKey('pets');

  expect([store.getString('pets'), store.getString('claims')]).toEqual([undefined, 'b']);
});

test('throws when a write fails', () => {
  mockInstance().set = () => {
    throw new Error('Failed to set value for key "pets"!');
  };

  expect(() => createNativeKeyValueStore('records').setString('pets', 'a')).toThrow(
    'Failed to set',
  );
});

test('erases old values from the file', () => {
  const instance = mockInstance();
  const store = createNativeKeyValueStore('records');
  store.setString('pets', 'Biscuit');

  store.eraseAll();

  expect(instance.fileContent).not.toContain('Biscuit');
});

test('throws when keys remain after erasing', () => {
  mockInstance().clearAll = () => undefined;

  expect(() => createNativeKeyValueStore('records').eraseAll()).toThrow('has keys after clearAll');
});
