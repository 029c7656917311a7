import { compareClaims } from '../../domain/reconciliation/compareClaims';
import type { CollectionName, RecordTypes } from '../../domain/records/collections';
import { compareText } from '../../domain/text/compareText';

/** The collections whose records belong to a record of another collection. */
export type ChildCollectionName = Exclude<CollectionName, 'pets'>;

type Relation<Child> = {
  parentName: CollectionName;
  getParentId: (child: Child) => string;
  /** The order of one parent's children. Ids break ties, so the order of stored keys has no effect. */
  compare: (first: Child, second: Child) => number;
};

export const RELATIONS: { [Name in ChildCollectionName]: Relation<RecordTypes[Name]> } = {
  policies: {
    parentName: 'pets',
    getParentId: (policy) => policy.petId,
    compare: (first, second) =>
      compareText(second.startDate, first.startDate) || compareText(first.id, second.id),
  },
  claims: {
    parentName: 'policies',
    getParentId: (claim) => claim.policyId,
    compare: compareClaims,
  },
  invoiceLines: {
    parentName: 'claims',
    getParentId: (line) => line.claimId,
    compare: (first, second) =>
      first.sortIndex - second.sortIndex || compareText(first.id, second.id),
  },
  timelineEvents: {
    parentName: 'claims',
    getParentId: (event) => event.claimId,
    compare: (first, second) =>
      compareText(first.at, second.at) || compareText(first.id, second.id),
  },
  evidenceItems: {
    parentName: 'claims',
    getParentId: (item) => item.claimId,
    compare: (first, second) =>
      first.sortIndex - second.sortIndex || compareText(first.id, second.id),
  },
  discrepancies: {
    parentName: 'claims',
    getParentId: (discrepancy) => discrepancy.claimId,
    compare: (first, second) =>
      compareText(first.recordedAt, second.recordedAt) || compareText(first.id, second.id),
  },
};

/** Each collection comes after the collection of its parents. */
export const CHILD_COLLECTION_NAMES: readonly ChildCollectionName[] = [
  'policies',
  'claims',
  'invoiceLines',
  'timelineEvents',
  'evidenceItems',
  'discrepancies',
];
