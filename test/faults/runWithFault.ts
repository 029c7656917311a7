import { entitlementAtom } from '../../src/state/entitlement/entitlementAtom';
import { loadStatusAtom } from '../../src/state/load/loadStatusAtom';
import { collectionsAtom, metaAtom } from '../../src/state/records/recordAtoms';
import { listAttachmentUris } from '../../src/storage/attachmentUris';
import { readAttachments } from '../backup/backupActions';
import { createFullContext } from '../backup/createFullContext';
import type { TestContext } from '../createTestContext';
import type { CommandCase } from './commandCase';
import { type Fault, FAULT_KINDS, injectFaults, type WriteKind } from './injectFaults';

/** Returns everything that the user can see: the atoms, and the content of each named attachment. */
export function captureState(context: TestContext) {
  const { store } = context;
  const collections = store.get(collectionsAtom);
  const files = readAttachments(context);
  return {
    loadStatus: store.get(loadStatusAtom),
    meta: store.get(metaAtom),
    entitlement: store.get(entitlementAtom),
    collections,
    attachments: Array.from(listAttachmentUris(collections), (uri) => ({
      uri,
      content: files[uri],
    })),
  };
}

/** Runs `commandCase` on a new device. `fault` is still in effect when it returns. */
export async function runWithFault(commandCase: CommandCase, fault: Fault | undefined) {
  const context = createFullContext();
  const runCommand = await commandCase(context);
  const previousState = captureState(context);
  const injector = injectFaults(context.services);
  injector.setFault(fault);
  const result = await runCommand();
  return { context, injector, previousState, result };
}

/** Returns every fault that can hit a command that makes `writeKinds`. */
export function listFaults(writeKinds: WriteKind[]): Fault[] {
  return writeKinds.flatMap((writeKind, writeIndex) =>
    FAULT_KINDS.filter((kind) => kind !== 'silentRemoval' || writeKind === 'keyRemoval').map(
      (kind) => ({ kind, writeIndex }),
    ),
  );
}
