import { toCalendarDate } from '../../domain/dates/calendarDate';
import type { CollectionName, RecordTypes } from '../../domain/records/collections';
import {
  createRecordChanges,
  hasRecordChanges,
  type RecordChanges,
} from '../../storage/recordChanges';
import type { CommandContext } from '../commandContext';
import type { CommandFailure } from '../commandResult';
import { isProAtom } from '../entitlement/entitlementAtom';
import { applyChanges } from '../records/applyChanges';
import { mergeChildren } from '../records/childIndex';
import {
  createDataset,
  type Dataset,
  getPolicyRecords,
  getReconciliation,
  listChildren,
} from '../records/dataset';
import { committedStateAtom } from '../records/datasetAtom';
import { findDescendantIds } from '../records/findDescendantIds';
import { isSameRecord, parseRecord } from './parseRecord';
import type { MetaPatch, Transaction } from './transaction';

/** What a transaction has staged so far. */
export type Staging = {
  /** The dataset that `changes` apply to: the committed one, or the argument of `replaceAll`. */
  baseDataset: Dataset;
  changes: RecordChanges;
  metaPatch: MetaPatch;
  /** The failure of the first record that did not match its schema. */
  schemaFailure?: CommandFailure;
};

export function getStagedDataset({ baseDataset, changes }: Staging): Dataset {
  return hasRecordChanges(changes) ? applyChanges(baseDataset, changes) : baseDataset;
}

export function createTransaction({ store, services }: CommandContext): {
  transaction: Transaction;
  staging: Staging;
} {
  const { dataset, meta } = store.get(committedStateAtom);
  const staging: Staging = { baseDataset: dataset, changes: createRecordChanges(), metaPatch: {} };
  const now = services.clock.getNow();

  const transaction: Transaction = {
    now: now.toISOString(),
    today: toCalendarDate(now),
    isPro: store.get(isProAtom),
    createId: () => services.idGenerator.createId(),

    getMeta: () => ({ ...meta, ...staging.metaPatch }),
    getRecord: (name, id) =>
      staging.changes[name].has(id)
        ? staging.changes[name].get(id)
        : staging.baseDataset.collections[name][id],
    listRecords: (name) => Object.values(getStagedDataset(staging).collections[name]),
    listChildren: (name, parentId) => {
      const children = listChildren(staging.baseDataset, name, parentId);
      return mergeChildren(name, parentId, children, staging.changes[name]);
    },
    getPolicyRecords: (policyId) => getPolicyRecords(getStagedDataset(staging), policyId),
    getReconciliation: (claimId) => getReconciliation(getStagedDataset(staging), claimId),

    putRecord: (name, record) => {
      const result = parseRecord(name, record);
      if (!result.ok) staging.schemaFailure ??= result;
      stageRecord(staging, name, record.id, result.ok ? result.value : record);
    },
    removeRecord: (name, id) => {
      findDescendantIds(transaction.listChildren, name, id).forEach((childIds, childName) => {
        childIds.forEach((childId) => stageRecord(staging, childName, childId, undefined));
      });
      stageRecord(staging, name, id, undefined);
    },
    updateMeta: (patch) => {
      staging.metaPatch = { ...staging.metaPatch, ...patch };
    },
    replaceAll: (collections) => {
      staging.baseDataset = createDataset(collections);
      staging.changes = createRecordChanges();
    },
  };
  return { transaction, staging };
}

/** Stages `record`, or its removal when undefined, unless the result equals the base version. */
function stageRecord<Name extends CollectionName>(
  { baseDataset, changes }: Staging,
  name: Name,
  id: string,
  record: RecordTypes[Name] | undefined,
): void {
  const baseRecord = baseDataset.collections[name][id];
  if (isSameRecord(name, baseRecord, record)) changes[name].delete(id);
  else changes[name].set(id, record);
}
