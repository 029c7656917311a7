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

/** Returns `children` without the changed records, and with `newVersions` in their positions. */
export function replaceChildren<Name extends ChildCollectionName>(
  name: Name,
  children: RecordTypes[Name][],
  changes: Changes<Name>,
  newVersions: RecordTypes[Name][],
): RecordTypes[Name][] {
  if (children.length === 0 && newVersions.length === 1) return newVersions;
  const { compare } = RELATIONS[name];
  const merged = children.filter((child) => !changes.has(child.id));
  newVersions.forEach((record) => {
    const isAfterRecord = (index: number): boolean => compare(merged[index] ?? record, record) > 0;
    merged.splice(findFirstIndex(merged.length, isAfterRecord), 0, record);
  });
  return merged;
}

/** Returns the children of `parentId` after `changes`, given its `children` before them. */
export function mergeChildren<Name extends ChildCollectionName>(
  name: Name,
  parentId: string,
  children: RecordTypes[Name][],
  changes: Changes<Name>,
): RecordTypes[Name][] {
  if (changes.size === 0) return children;
  const { getParentId } = RELATIONS[name];
  const newVersions: RecordTypes[Name][] = [];
  changes.forEach((record) => {
    if (record !== undefined && getParentId(record) === parentId) newVersions.push(record);
  });
  return replaceChildren(name, children, changes, newVersions);
}

/** Groups the new record versions in `changes` by parent id. A parent that only loses a child has an empty list. */
export function groupChangesByParent<Name extends ChildCollectionName>(
  name: Name,
  previousRecordsById: Record<string, RecordTypes[Name]>,
  changes: Changes<Name>,
): ChildIndex<Name> {
  const { getParentId } = RELATIONS[name];
  const recordsByParentId: ChildIndex<Name> = new Map();

  function getOrCreateGroup(record: RecordTypes[Name]): RecordTypes[Name][] {
    const parentId = getParentId(record);
    const group = recordsByParentId.get(parentId) ?? [];
    recordsByParentId.set(parentId, group);
    return group;
  }

  changes.forEach((record, id) => {
    const previousRecord = previousRecordsById[id];
    if (previousRecord !== undefined) getOrCreateGroup(previousRecord);
    if (record !== undefined) getOrCreateGroup(record).push(record);
  });
  return recordsByParentId;
}
