import type { KeyValueStore } from '../../src/services/keyValueStore';

export type FakeKeyValueStore = KeyValueStore & {
  values: Map<string, string>;
  /** While true, `setString` and `eraseAll` throw. */
  isDiskFull: boolean;
};

export function createFakeKeyValueStore(values = new Map<string, string>()): FakeKeyValueStore {
  const store: FakeKeyValueStore = {
    values,
    isDiskFull: false,
    getString: (key) => values.get(key),
    setString: (key, value) => {
      if (store.isDiskFull) throw new Error(`cannot write key ${key}: disk is full`);
      values.set(key, value);
    },
    removeKey: (key) => {
      values.delete(key);
    },
    eraseAll: () => {
      if (store.isDiskFull) throw new Error('cannot erase the store: disk is full');
      values.clear();
    },
  };
  return store;
}
