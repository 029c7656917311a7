import type { RecordTypes } from '../../domain/records/collections';
import { type ChildCollectionName, RELATIONS } from './relations';

/** A collection's records by parent id, each list in the order of its relation. */
export type ChildIndex<Name extends ChildCollectionName> = Map<string, RecordTypes[Name][]>;

/** Launch runs this over every record, so it sorts only the lists that are out of order. */
export function createChildIndex<Name extends ChildCollectionName>(
  name: Name,
  recordsById: Record<string, RecordTypes[Name]>,
): ChildIndex<Name> {
  const { getParentId, compare } = RELATIONS[name];
  const index: ChildIndex<Name> = new Map();
  const unsortedLists = new Set<RecordTypes[Name][]>();
  Object.values(recordsById).forEach((record) => {
    const parentId = getParentId(record);
    const siblings = index.get(parentId);
    if (siblings === undefined) {
      index.set(parentId, [record]);
      return;
    }
    const lastSibling = siblings[siblings.length - 1];
    if (lastSibling !== undefined && compare(lastSibling, record) > 0) unsortedLists.add(siblings);
    siblings.push(record);
  });
  unsortedLists.forEach((siblings) => siblings.sort(compare));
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
  // A changed record keeps its position in the Map, so the order of equal records is stable.
  const childrenById = new Map<string, RecordTypes[Name]>();
  children.forEach((child) => childrenById.set(child.id, child));
  changes.forEach((record, id) => {
    if (record !== undefined && getParentId(record) === parentId) childrenById.set(id, record);
    else childrenById.delete(id);
  });
  return Array.from(childrenById.values()).sort(compare);
}

/** Groups `changes` by parent id. A record that changes its parent appears under both parents. */
export function groupChangesByParent<Name extends ChildCollectionName>(
  name: Name,
  previousRecordsById: Record<string, RecordTypes[Name]>,
  changes: Map<string, RecordTypes[Name] | undefined>,
): Map<string, Map<string, RecordTypes[Name] | undefined>> {
  const changesByParentId = new Map<string, Map<string, RecordTypes[Name] | undefined>>();
  changes.forEach((record, id) => {
    for (const version of [previousRecordsById[id], record]) {
      if (version === undefined) continue;
      const parentId = RELATIONS[name].getParentId(version);
      const parentChanges = changesByParentId.get(parentId);
      if (parentChanges === undefined) changesByParentId.set(parentId, new Map([[id, record]]));
      else parentChanges.set(id, record);
    }
  });
  return changesByParentId;
}
