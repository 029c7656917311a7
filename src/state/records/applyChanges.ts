import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  type RecordTypes,
} from '../../domain/records/collections';
import type { RecordChanges } from '../../storage/recordChanges';
import { type ChildIndex, updateChildIndex } from './childIndex';
import { assertParentsExist, type Dataset } from './dataset';
import { hasSameRules, toPolicyRules } from './policyRules';
import { CHILD_COLLECTION_NAMES, type ChildCollectionName } from './relations';
import { updateReconciliations } from './updateReconciliations';

/** Returns the dataset after `changes`. It copies only the maps and lists that they touch. */
export function applyChanges(previous: Dataset, changes: RecordChanges): Dataset {
  const next: Dataset = {
    collections: { ...previous.collections },
    indexes: { ...previous.indexes },
    policyRules: updatePolicyRules(previous.policyRules, changes.policies),
    reconciliations: new Map(previous.reconciliations),
  };
  for (const name of COLLECTION_NAMES) updateCollection(next.collections, name, changes[name]);
  for (const name of CHILD_COLLECTION_NAMES) updateIndex(previous, next, name, changes[name]);
  updateReconciliations(previous, next, changes);
  return next;
}

/** Returns `previousRules` itself when `changes` alter no rule. */
function updatePolicyRules(
  previousRules: Dataset['policyRules'],
  changes: RecordChanges['policies'],
): Dataset['policyRules'] {
  const ruleChanges = [...changes].filter(
    ([id, policy]) => !hasSameRules(previousRules.get(id), policy),
  );
  if (ruleChanges.length === 0) return previousRules;
  const rules = new Map(previousRules);
  for (const [id, policy] of ruleChanges) {
    if (policy === undefined) rules.delete(id);
    else rules.set(id, toPolicyRules(policy));
  }
  return rules;
}

function updateCollection<Name extends CollectionName>(
  collections: { [Key in Name]: Record<string, RecordTypes[Key]> },
  name: Name,
  changes: RecordChanges[Name],
): void {
  if (changes.size === 0) return;
  const recordsById: Record<string, RecordTypes[Name]> = Object.assign({}, collections[name]);
  changes.forEach((record, id) => {
    if (record === undefined) delete recordsById[id];
    else recordsById[id] = record;
  });
  collections[name] = recordsById;
}

function updateIndex<Name extends ChildCollectionName>(
  previous: Dataset,
  next: { collections: Collections; indexes: { [Key in Name]: ChildIndex<Key> } },
  name: Name,
  changes: RecordChanges[Name],
): void {
  if (changes.size === 0) return;
  next.indexes[name] = updateChildIndex(
    name,
    next.indexes[name],
    previous.collections[name],
    changes,
  );
  assertParentsExist(next.collections, name, next.indexes[name]);
}
