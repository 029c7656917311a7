import type { AppMeta } from '../../domain/records/appMeta';
import { createRecordChanges, hasRecordChanges } from '../../storage/recordChanges';
import { getNewestSnapshotRevision } from '../../storage/snapshots/snapshotFiles';
import { writeAllData, writeChangedData } from '../../storage/writeStoredData';
import { deleteDroppedAttachments } from '../attachments/deleteDroppedAttachments';
import type { CommandContext } from '../commandContext';
import { updatePolicyHistory } from '../discrepancies/updatePolicyHistory';
import { applyChanges } from '../records/applyChanges';
import type { Dataset } from '../records/dataset';
import { type CommittedState, committedStateAtom } from '../records/datasetAtom';
import { getStagedDataset, type Staging } from './createTransaction';
import type { Transaction } from './transaction';
import { tryRollBack, tryWrite } from './tryWrite';

/** Writes `staging`, then updates the atoms. Returns false when nothing was committed. */
export function commitTransaction(
  context: CommandContext,
  transaction: Transaction,
  staging: Staging,
): boolean {
  const previous = context.store.get(committedStateAtom);
  const isReplacement = staging.baseDataset !== previous.dataset;
  if (previous.loadStatus === 'ready' ? !tryRollBack(context) : !isReplacement) return false;

  const next = isReplacement
    ? writeReplacement(context, previous, transaction, staging)
    : writeChanges(context, previous, transaction, staging);
  if (next === undefined) return false;

  context.store.set(committedStateAtom, next);
  deleteDroppedAttachments(context, previous.dataset.collections);
  return true;
}

function writeReplacement(
  context: CommandContext,
  previous: CommittedState,
  transaction: Transaction,
  staging: Staging,
): CommittedState | undefined {
  const { recordStore, fileStore } = context.services;
  const dataset = getStagedDataset(staging);
  const meta = transaction.getMeta();
  const isWritten = tryWrite(context, () => {
    // A revision below a snapshot's would read as lost data at the next launch.
    const snapshotRevision = getNewestSnapshotRevision(fileStore) ?? 0;
    meta.revision = Math.max(previous.meta.revision, snapshotRevision) + 1;
    writeAllData(recordStore, { meta, collections: dataset.collections });
  });
  return isWritten ? { loadStatus: 'ready', meta, dataset } : undefined;
}

function writeChanges(
  context: CommandContext,
  previous: CommittedState,
  transaction: Transaction,
  staging: Staging,
): CommittedState | undefined {
  const hasChangedRecords = hasRecordChanges(staging.changes);
  const stagedMeta = transaction.getMeta();
  if (!hasChangedRecords && JSON.stringify(stagedMeta) === JSON.stringify(previous.meta)) {
    return previous;
  }
  const meta: AppMeta = { ...stagedMeta, revision: previous.meta.revision + 1 };
  if (hasChangedRecords) meta.firstUnexportedChangeAt ??= transaction.now;
  const dataset = stageDiscrepancyUpdates(transaction, staging);

  const { recordStore } = context.services;
  const previousData = { meta: previous.meta, collections: previous.dataset.collections };
  const nextData = { meta, collections: dataset.collections };
  const isWritten = tryWrite(context, () => {
    // The first commit writes every key, so that a missing key always means lost data.
    if (previous.meta.revision === 0) writeAllData(recordStore, nextData);
    else writeChangedData(recordStore, previousData, nextData, staging.changes);
  });
  return isWritten ? { loadStatus: 'ready', meta, dataset } : undefined;
}

/** Adds the discrepancy rows that `staging` causes to it, and returns the dataset with them. */
function stageDiscrepancyUpdates(transaction: Transaction, staging: Staging): Dataset {
  const previous = staging.baseDataset;
  const next = getStagedDataset(staging);
  const { discrepancies } = staging.changes;
  let hasUpdatedRows = false;
  next.reconciliations.forEach((reconciliations, policyId) => {
    if (reconciliations === previous.reconciliations.get(policyId)) return;
    updatePolicyHistory(transaction, policyId, { previous, next }, (row) => {
      discrepancies.set(row.id, row);
      hasUpdatedRows = true;
    });
  });
  // `next` already has the rows that the command staged, and applying them again has no effect.
  return hasUpdatedRows ? applyChanges(next, { ...createRecordChanges(), discrepancies }) : next;
}
