import type { KeyValueStore } from '../../src/services/keyValueStore';
import type { FakeServices } from '../fakes/createFakeServices';

/**
 * - `singleError`: one write throws.
 * - `silentRemoval`: one removal of a key does nothing and reports nothing.
 * - `fullDisk`: from that write on, whatever needs space fails. MMKV appends a removal to its file,
 *   so removing a key fails too, silently. Files can still be deleted.
 * - `kill`: from that write on, nothing reaches the disk.
 */
export const FAULT_KINDS = ['singleError', 'silentRemoval', 'fullDisk', 'kill'] as const;

export type Fault = { kind: (typeof FAULT_KINDS)[number]; writeIndex: number };

export type WriteKind = 'write' | 'keyRemoval' | 'fileDeletion';

export type FaultInjector = {
  /** Every write attempted since the last `setFault`. */
  writeKinds: WriteKind[];
  /** Starts a new count of writes. Undefined ends the fault. */
  setFault: (fault: Fault | undefined) => void;
};

function getOutcome(
  fault: Fault | undefined,
  writeIndex: number,
  writeKind: WriteKind,
): 'succeed' | 'throw' | 'skip' {
  if (fault === undefined || writeIndex < fault.writeIndex) return 'succeed';
  switch (fault.kind) {
    case 'singleError':
      return writeIndex === fault.writeIndex ? 'throw' : 'succeed';
    case 'silentRemoval':
      return writeIndex === fault.writeIndex ? 'skip' : 'succeed';
    case 'fullDisk':
      if (writeKind === 'fileDeletion') return 'succeed';
      return writeKind === 'keyRemoval' ? 'skip' : 'throw';
    case 'kill':
      return 'throw';
  }
}

/** Routes every write of both key-value stores and of the file store through one counter. */
export function injectFaults(services: FakeServices): FaultInjector {
  let currentFault: Fault | undefined;
  const injector: FaultInjector = {
    writeKinds: [],
    setFault: (fault) => {
      currentFault = fault;
      injector.writeKinds = [];
    },
  };

  /** Returns false when the write is to be skipped. */
  function beginWrite(writeKind: WriteKind): boolean {
    const writeIndex = injector.writeKinds.push(writeKind) - 1;
    const outcome = getOutcome(currentFault, writeIndex, writeKind);
    if (outcome === 'throw') throw new Error(`injected fault at write ${writeIndex}`);
    return outcome === 'succeed';
  }

  function guardWrite<Arguments extends unknown[]>(
    writeKind: WriteKind,
    write: (...parameters: Arguments) => void,
  ): (...parameters: Arguments) => void {
    return (...parameters) => {
      if (beginWrite(writeKind)) write(...parameters);
    };
  }

  function guardStore(store: KeyValueStore): void {
    store.setString = guardWrite('write', store.setString);
    store.removeKey = guardWrite('keyRemoval', store.removeKey);
    store.eraseAll = guardWrite('write', store.eraseAll);
  }

  guardStore(services.recordStore);
  guardStore(services.entitlementStore);

  const { fileStore } = services;
  const { moveFile, openWriter } = fileStore;
  fileStore.writeFile = guardWrite('write', fileStore.writeFile);
  fileStore.deleteFile = guardWrite('fileDeletion', fileStore.deleteFile);
  fileStore.clearDirectory = guardWrite('fileDeletion', fileStore.clearDirectory);
  fileStore.moveFile = async (sourceUri, destinationUri) => {
    beginWrite('write');
    await moveFile(sourceUri, destinationUri);
  };
  fileStore.openWriter = (uri) => {
    beginWrite('write');
    const writer = openWriter(uri);
    return { ...writer, appendBytes: guardWrite('write', writer.appendBytes) };
  };
  return injector;
}
