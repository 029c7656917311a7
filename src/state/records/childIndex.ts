import { findFirstIndex } from '../../domain/reconciliation/causes/findFirstIndex';
import type { RecordTypes } from '../../domain/records/collections';
import { sortInPlace } from '../../domain/sortInPlace';
import { type ChildCollectionName, RELATIONS } from './relations';

/** A collection's records by parent id, each list in the order of its relation. */
export type ChildIndex<Name extends ChildCollectionName> = Map<string, RecordTypes[Name][]>;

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

/** Returns the children of `parentId` after `changes`, given its `children` before them. */
export function mergeChildren<Name extends ChildCollectionName>(
  name: Name,
  parentId: string,
  children: RecordTypes[Name][],
  changes: Map<string, RecordTypes[Name] | undefined>,
): RecordTypes[Name][] {
  if (changes.size === 0) return children;
  const { getParentId, compare } = RELATIONS[name];
  const merged = children.filter((child) => !changes.has(child.id));
  changes.forEach((record) => {
    if (record === undefined || getParentId(record) !== parentId) return;
    const isAfterRecord = (index: number): boolean => compare(merged[index] ?? record, record) > 0;
    merged.splice(findFirstIndex(merged.length, isAfterRecord), 0, record);
  });
  return merged;
}

/** Groups `changes` by parent id. A record that changes its parent appears under both parents. */
export function groupChangesByParent<Name extends ChildCollectionName>(
  name: Name,
  previousRecordsById: Record<string, RecordTypes[Name]>,
  changes: Map<string, RecordTypes[Name] | undefined>,
): Map<string, Map<string, RecordTypes[Name] | undefined>> {
  const changesByParentId = new Map<string, Map<string, RecordTypes[Name] | undefined>>();
  const { getParentId } = RELATIONS[name];

  function addChange(parentId: string, id: string, record: RecordTypes[Name] | undefined): void {
    const parentChanges =
      changesByParentId.get(parentId) ?? new Map<string, RecordTypes[Name] | undefined>();
    changesByParentId.set(parentId, parentChanges.set(id, record));
  }

  changes.forEach((record, id) => {
    const previousRecord = previousRecordsById[id];
    if (previousRecord !== undefined) addChange(getParentId(previousRecord), id, record);
    if (record !== undefined) addChange(getParentId(record), id, record);
  });
  return changesByParentId;
}
