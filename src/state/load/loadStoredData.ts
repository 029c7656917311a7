import type { Entitlement } from '../../domain/records/entitlement';
import type { DeviceServices } from '../../services/services';
import { readEntitlement } from '../../storage/entitlementStorage';
import { rollBackJournal } from '../../storage/journal';
import { readStoredData } from '../../storage/readStoredData';
import { getNewestSnapshotRevision } from '../../storage/snapshots/snapshotFiles';
import { writeAllData } from '../../storage/writeStoredData';
import type { CommandContext } from '../commandContext';
import { entitlementAtom, FREE_ENTITLEMENT } from '../entitlement/entitlementAtom';
import { createDataset } from '../records/dataset';
import { type CommittedState, committedStateAtom, createEmptyState } from '../records/datasetAtom';
import { updateToday } from '../today/updateToday';
import { tryRollBack } from '../transaction/tryWrite';
import { isReadOnlyAtom } from './loadStatusAtom';

/**
 * Fills the atoms from storage and sets `loadStatusAtom`. It writes nothing unless the data is
 * readable, so the recovery screen finds the store as it was.
 */
export function loadStoredData(context: CommandContext): void {
  const { store, services } = context;
  updateToday(context);
  store.set(entitlementAtom, loadEntitlement(services));

  const state = loadState(services);
  if (state.loadStatus === 'ready') tryRollBack(context);
  else store.set(isReadOnlyAtom, false);
  store.set(committedStateAtom, state);
}

function loadState({ recordStore, fileStore, logger }: DeviceServices): CommittedState {
  try {
    const result = readStoredData(recordStore);
    if (result.status === 'newerSchema') return createEmptyState('newerSchema');

    const { meta, collections } = result.data;
    if (meta.revision < (getNewestSnapshotRevision(fileStore) ?? 0)) {
      return createEmptyState('olderThanSnapshot');
    }
    const dataset = createDataset(collections);
    if (result.status === 'migrated') {
      rollBackJournal(recordStore);
      writeAllData(recordStore, result.data);
    }
    return { loadStatus: 'ready', meta, dataset };
  } catch (error) {
    logger.logError('storage.loadFailed', error);
    return createEmptyState('unreadable');
  }
}

function loadEntitlement({ entitlementStore, logger }: DeviceServices): Entitlement {
  try {
    return readEntitlement(entitlementStore) ?? FREE_ENTITLEMENT;
  } catch (error) {
    // The platform's store holds the purchase, and the next ownership query stores it again.
    logger.logError('entitlement.loadFailed', error);
    return FREE_ENTITLEMENT;
  }
}
