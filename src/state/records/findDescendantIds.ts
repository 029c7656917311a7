import type { CollectionName } from '../../domain/records/collections';
import { CHILD_COLLECTION_NAMES, type ChildCollectionName, RELATIONS } from './relations';

/** Returns, by collection, the ids of the records that belong directly or indirectly to record `id`. */
export function findDescendantIds(
  listChildren: (name: ChildCollectionName, parentId: string) => { id: string }[],
  name: CollectionName,
  id: string,
): Map<CollectionName, string[]> {
  const idsByName = new Map<CollectionName, string[]>();
  for (const childName of CHILD_COLLECTION_NAMES) {
    const { parentName } = RELATIONS[childName];
    const parentIds = parentName === name ? [id] : (idsByName.get(parentName) ?? []);
    const children = parentIds.flatMap((parentId) => listChildren(childName, parentId));
    idsByName.set(
      childName,
      children.map((child) => child.id),
    );
  }
  return idsByName;
}
