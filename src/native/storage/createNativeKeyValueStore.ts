import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../../services/keyValueStore';

/** Covers the one memory page to which `clearAll` truncates the file, on every page size. */
const FILLER_LENGTH = 64 * 1024;

export function createNativeKeyValueStore(instanceId: string): KeyValueStore {
  let instance: MMKV | undefined;

  // Opened on first use, so that a failure reaches the caller's error handling.
  function getInstance(): MMKV {
    // The default strategy discards every key after one bad checksum.
    instance ??= createMMKV({ id: instanceId, recoveryStrategy: 'recover-on-error' });
    return instance;
  }

  // `clearAll` leaves the old bytes in the first page of the file, so they are overwritten.
  function eraseAll(): void {
    const mmkv = getInstance();
    mmkv.clearAll();
    mmkv.set('filler', '0'.repeat(FILLER_LENGTH));
    mmkv.clearAll();
    if (mmkv.length > 0) throw new Error(`MMKV instance ${instanceId} has keys after clearAll`);
  }

  return {
    getString: (key) => getInstance().getString(key),
    setString: (key, value) => getInstance().set(key, value),
    removeKey: (key) => void getInstance().remove(key),
    eraseAll,
  };
}
