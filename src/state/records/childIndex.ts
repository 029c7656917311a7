import { findFirstIndex } from '../../domain/reconciliation/causes/findFirstIndex';
import type { RecordTypes } from '../../domain/records/collections';
import { sortInPlace } from '../../domain/sortInPlace';
import { type ChildCollectionName, RELATIONS } from './relations';

/** A collection's records by parent id, each list in the order of its relation. */
export type ChildIndex<Name extends ChildCollectionName> = Map<string, RecordTypes[Name][]>;

/** The new version of each changed record by id, or undefined for a removal. */
type Changes<Name extends ChildCollectionName> = Map<string, RecordTypes[Name] | undefined>;

export function createChildIndex<Name extends ChildCollectionName>(
  name: Name,
  recordsById: Record<string, RecordTypes[Name]>,
): ChildIndex<Name> {
  const { getParentId, compare } = RELATIONS[name];
  const index: ChildIndex<Name> = new Map();
  Object.values(recordsById).forEach((record) => {
    const parentId = getParentId(record);
    const siblings = index.get(parentId);
    if (siblings === undefined) index.set(parentId, [record]);
    else siblings.push(record);
  });
  index.forEach((children) => sortInPlace(children, compare));
  return index;
}

/** Inserts `record` into the sorted `children`. */
function insertChild<Child>(
  children: Child[],
  record: Child,
  compare: (first: Child, second: Child) => number,
): void {
  const isAfterRecord = (index: number): boolean => compare(children[index] ?? record, record) > 0;
  children.splice(findFirstIndex(children.length, isAfterRecord), 0, record);
}

/** Returns the children of `parentId` after `changes`, given its `children` before them. */
export function mergeChildren<Name extends ChildCollectionName>(
  name: Name,
  parentId: string,
  children: RecordTypes[Name][],
  changes: Changes<Name>,
): RecordTypes[Name][] {
  if (changes.size === 0) return children;
  const { getParentId, compare } = RELATIONS[name];
  const merged = children.filter((child) => !changes.has(child.id));
  changes.forEach((record) => {
    if (record !== undefined && getParentId(record) === parentId)
      insertChild(merged, record, compare);
  });
  return merged;
}

/** Returns `previousIndex` after `changes`. It copies only the lists that they touch, each once. */
export function updateChildIndex<Name extends ChildCollectionName>(
  name: Name,
  previousIndex: ChildIndex<Name>,
  previousRecordsById: Record<string, RecordTypes[Name]>,
  changes: Changes<Name>,
): ChildIndex<Name> {
  const { getParentId, compare } = RELATIONS[name];
  const index = new Map(previousIndex);

  /** The first call for `parentId` replaces its list with a copy that lacks the changed records. */
  function getMutableChildren(parentId: string): RecordTypes[Name][] | undefined {
    const children = index.get(parentId);
    if (children === undefined || children !== previousIndex.get(parentId)) return children;
    const unchangedChildren = children.filter((child) => !changes.has(child.id));
    index.set(parentId, unchangedChildren);
    return unchangedChildren;
  }

  changes.forEach((record, id) => {
    const previousRecord = previousRecordsById[id];
    if (previousRecord !== undefined) {
      const previousParentId = getParentId(previousRecord);
      if (getMutableChildren(previousParentId)?.length === 0) index.delete(previousParentId);
    }
    if (record !== undefined) {
      const parentId = getParentId(record);
      const siblings = getMutableChildren(parentId);
      if (siblings === undefined) index.set(parentId, [record]);
      else insertChild(siblings, record, compare);
    }
  });
  return index;
}
