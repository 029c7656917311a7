import { createPet } from '../../../test/builders';
import { createEmptyData } from '../storedData';
import { migrateData } from './migrateData';
import { type Migration, MIGRATIONS } from './migrations';
import { CURRENT_SCHEMA_VERSION } from './schemaVersion';

function createData(name: string) {
  const { meta, collections } = createEmptyData();
  return { meta, collections: { ...collections, pets: { 'pet-1': createPet({ name }) } } };
}

function createSuffixMigration(suffix: string): Migration {
  return (data: ReturnType<typeof createData>) =>
    createData(data.collections.pets['pet-1'].name + suffix);
}

const TWO_MIGRATIONS = [createSuffixMigration(' two'), createSuffixMigration(' three')];

test('has one migration for each schema after the first', () => {
  expect(MIGRATIONS).toHaveLength(CURRENT_SCHEMA_VERSION - 1);
});

test.each([
  [1, 'Biscuit two three'],
  [2, 'Biscuit three'],
  [3, 'Biscuit'],
])('runs the migrations after schema %i in order', (schemaVersion, expectedName) => {
  expect(migrateData(createData('Biscuit'), schemaVersion, TWO_MIGRATIONS)).toMatchObject({
    value: {
      meta: { schemaVersion: 3 },
      collections: { pets: { 'pet-1': { name: expectedName } } },
    },
  });
});

test('validates the result of the last migration', () => {
  expect(migrateData(createData('Biscuit'), 1, [() => createData('')])).toEqual({
    ok: false,
    message: 'The pet “pet-1” has a missing or invalid value for “name”.',
  });
});

test('refuses a newer schema', () => {
  expect(migrateData(createData('Biscuit'), 4, TWO_MIGRATIONS)).toEqual({
    ok: false,
    message: 'It was made by a newer version of the app. Update the app and try again.',
  });
});
