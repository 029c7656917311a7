import fc from 'fast-check';

import type { CollectionName, RecordTypes } from '../../src/domain/records/collections';
import { collectionsAtom } from '../../src/state/records/recordAtoms';
import type { TestContext } from '../createTestContext';

// Few distinct values make ties, boundaries and conflicts between commands frequent.
const DATES = ['2026-09-01', '2026-10-14', '2026-10-26', '2026-12-01', '2027-01-10'];
const AMOUNTS_CENTS = [0, 1, 4500, 25_000, 55_000, 100_000, 999_999_999];
const TEXTS = ['Limp', ' limp ', 'Upset stomach', '“Ärzte” 🐶 \\ \uFFFD', 'x'.repeat(120)];

export type RandomChoices = ReturnType<typeof createRandomChoices>;

/** Draws every value from `generate`, so that a failure can be replayed and shrunk. */
export function createRandomChoices(generate: fc.GeneratorValue, context: TestContext) {
  function chooseValue<const Value>(values: readonly Value[]): Value {
    return values[generate(fc.nat, values.length - 1)] as Value;
  }

  function listRecords<Name extends CollectionName>(name: Name): RecordTypes[Name][] {
    return Object.values(context.store.get(collectionsAtom)[name]);
  }

  return {
    chooseValue,
    listRecords,
    chooseBoolean: () => chooseValue([false, true]),
    chooseDate: () => chooseValue(DATES),
    chooseAmount: () => chooseValue(AMOUNTS_CENTS),
    chooseText: () => chooseValue(TEXTS),
    chooseOptional: <Value>(choose: () => Value) =>
      chooseValue([false, true]) ? choose() : undefined,
    chooseSubset: <Value>(values: Value[]) => values.filter(() => chooseValue([false, true])),
    /** Returns an existing id, or one that no record has when the collection is empty. */
    chooseId: (name: CollectionName) => {
      const ids = listRecords(name).map(({ id }) => id);
      return ids.length === 0 ? 'absent' : chooseValue(ids);
    },
    /** Returns an existing record to edit, or undefined to create one. */
    chooseEditedRecord: <Name extends CollectionName>(name: Name) =>
      chooseValue([undefined, ...listRecords(name)]),
    createId: () => context.services.idGenerator.createId(),
  };
}
