import { type ClaimTotals, sumClaim } from '../../domain/reconciliation/claimTotals';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import { reconcileTotals } from '../../domain/reconciliation/reconcileClaims';
import type { Claim } from '../../domain/records/claim';
import type { Collections, RecordTypes } from '../../domain/records/collections';
import type { Policy } from '../../domain/records/policy';
import type { PolicyRecords } from '../../domain/records/policyRecords';
import { type ChildIndex, createChildIndex } from './childIndex';
import { toPolicyRules } from './policyRules';
import { CHILD_COLLECTION_NAMES, type ChildCollectionName, RELATIONS } from './relations';

export type ChildIndexes = { [Name in ChildCollectionName]: ChildIndex<Name> };

/**
 * The records with their indexes and figures. A dataset is immutable, and its successor shares every
 * map, list and reconciliation that a transaction did not affect, so identity shows what changed.
 */
export type Dataset = {
  collections: Collections;
  indexes: ChildIndexes;
  /** By policy id. An edit of only a policy's descriptive text keeps this map. */
  policyRules: Map<string, Policy>;
  /** By policy id, and then by claim id in calculation order. */
  reconciliations: Map<string, Map<string, Reconciliation>>;
};

const NO_CHILDREN: never[] = [];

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
  for (const name of CHILD_COLLECTION_NAMES) assertParentsExist(collections, name, indexes[name]);
  const dataset: Dataset = {
    collections,
    indexes,
    policyRules: new Map(),
    reconciliations: new Map(),
  };
  for (const policy of Object.values(collections.policies).map(toPolicyRules)) {
    dataset.policyRules.set(policy.id, policy);
    const totals = listChildren(dataset, 'claims', policy.id).map((claim) =>
      sumStoredClaim(dataset, claim),
    );
    dataset.reconciliations.set(policy.id, reconcileTotals(policy, totals));
  }
  return dataset;
}

export function sumStoredClaim({ indexes }: Dataset, claim: Claim): ClaimTotals {
  return sumClaim(claim, indexes.invoiceLines.get(claim.id), indexes.timelineEvents.get(claim.id));
}

export function assertParentsExist(
  collections: Collections,
  name: ChildCollectionName,
  index: ReadonlyMap<string, unknown>,
): void {
  const { parentName } = RELATIONS[name];
  const parentsById = collections[parentName];
  index.forEach((_children, parentId) => {
    if (parentsById[parentId] === undefined) {
      throw new Error(`a record in ${name} references ${parentId}, which ${parentName} lacks`);
    }
  });
}

export function getPolicyRecords(dataset: Dataset, policyId: string): PolicyRecords | undefined {
  const policy = dataset.collections.policies[policyId];
  if (policy === undefined) return undefined;
  const claims = listChildren(dataset, 'claims', policyId);
  const lines = claims.flatMap(({ id }) => listChildren(dataset, 'invoiceLines', id));
  const events = claims.flatMap(({ id }) => listChildren(dataset, 'timelineEvents', id));
  return { policy, claims, lines, events };
}

/** Returns the shared list of the children of `parentId`, which the caller must not mutate. */
export function listChildren<Name extends ChildCollectionName>(
  dataset: Dataset,
  name: Name,
  parentId: string,
): RecordTypes[Name][] {
  return dataset.indexes[name].get(parentId) ?? NO_CHILDREN;
}

export function getPolicyReconciliations(
  dataset: Dataset,
  policyId: string,
): Map<string, Reconciliation> | undefined {
  return dataset.reconciliations.get(policyId);
}

export function getReconciliation(dataset: Dataset, claimId: string): Reconciliation | undefined {
  const claim = dataset.collections.claims[claimId];
  return claim && getPolicyReconciliations(dataset, claim.policyId)?.get(claimId);
}
