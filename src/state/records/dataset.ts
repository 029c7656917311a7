import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import { reconcileClaims } from '../../domain/reconciliation/reconcileClaims';
import type { Collections, RecordTypes } from '../../domain/records/collections';
import type { Policy } from '../../domain/records/policy';
import type { PolicyRecords } from '../../domain/records/policyRecords';
import { type ChildIndex, createChildIndex } from './childIndex';
import { CHILD_COLLECTION_NAMES, type ChildCollectionName, RELATIONS } from './relations';

export type ChildIndexes = { [Name in ChildCollectionName]: ChildIndex<Name> };

/**
 * The records with their indexes. A dataset is immutable, and its successor shares every map, list
 * and `PolicyRecords` that a transaction did not touch, so identity shows what changed.
 */
export type Dataset = {
  collections: Collections;
  indexes: ChildIndexes;
  policyRecordsById: Map<string, PolicyRecords>;
};

const NO_CHILDREN: never[] = [];
const reconciliationCache = new WeakMap<PolicyRecords, Map<string, Reconciliation>>();

/** Throws when a record references a parent that `collections` lacks. */
export function createDataset(collections: Collections): Dataset {
  const indexes: ChildIndexes = {
    policies: createChildIndex('policies', collections.policies),
    claims: createChildIndex('claims', collections.claims),
    invoiceLines: createChildIndex('invoiceLines', collections.invoiceLines),
    timelineEvents: createChildIndex('timelineEvents', collections.timelineEvents),
    evidenceItems: createChildIndex('evidenceItems', collections.evidenceItems),
    discrepancies: createChildIndex('discrepancies', collections.discrepancies),
  };
  for (const name of CHILD_COLLECTION_NAMES) {
    indexes[name].forEach((_children, parentId) => assertParentExists(collections, name, parentId));
  }
  const policyRecordsById = new Map<string, PolicyRecords>();
  for (const policy of Object.values(collections.policies)) {
    policyRecordsById.set(policy.id, collectPolicyRecords(indexes, policy));
  }
  return { collections, indexes, policyRecordsById };
}

export function assertParentExists(
  collections: Collections,
  name: ChildCollectionName,
  parentId: string,
): void {
  const { parentName } = RELATIONS[name];
  if (collections[parentName][parentId] === undefined) {
    throw new Error(`a record in ${name} references ${parentId}, which ${parentName} lacks`);
  }
}

export function collectPolicyRecords(indexes: ChildIndexes, policy: Policy): PolicyRecords {
  const claims = indexes.claims.get(policy.id) ?? NO_CHILDREN;
  const lines = concatLists(claims.map(({ id }) => indexes.invoiceLines.get(id) ?? NO_CHILDREN));
  const events = concatLists(claims.map(({ id }) => indexes.timelineEvents.get(id) ?? NO_CHILDREN));
  return { policy, claims, lines, events };
}

/** On Hermes, `concat` is several times faster than `flat` or a loop. */
function concatLists<Item>(lists: Item[][]): Item[] {
  return new Array<Item>().concat(...lists);
}

/** Returns the shared list of the children of `parentId`, which the caller must not mutate. */
export function listChildren<Name extends ChildCollectionName>(
  dataset: Dataset,
  name: Name,
  parentId: string,
): RecordTypes[Name][] {
  return dataset.indexes[name].get(parentId) ?? NO_CHILDREN;
}

/** Returns the reconciliations by claim id, calculated once for each version of a policy's records. */
export function getPolicyReconciliations(
  dataset: Dataset,
  policyId: string,
): Map<string, Reconciliation> | undefined {
  const policyRecords = dataset.policyRecordsById.get(policyId);
  if (policyRecords === undefined) return undefined;
  let reconciliations = reconciliationCache.get(policyRecords);
  if (reconciliations === undefined) {
    reconciliations = reconcileClaims(policyRecords);
    reconciliationCache.set(policyRecords, reconciliations);
  }
  return reconciliations;
}

export function getReconciliation(dataset: Dataset, claimId: string): Reconciliation | undefined {
  const claim = dataset.collections.claims[claimId];
  return claim && getPolicyReconciliations(dataset, claim.policyId)?.get(claimId);
}
