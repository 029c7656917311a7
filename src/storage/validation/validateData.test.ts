import { createFullContext } from '../../../test/backup/createFullContext';
import { createLine } from '../../../test/builders';
import { createCurrentBackup } from '../../state/backup/createCurrentBackup';
import { validateData } from './validateData';

const { meta, collections } = createCurrentBackup(createFullContext());

function patchRecord(collectionName: string, id: string, patch: object) {
  const record = { ...collections[collectionName][id], ...patch };
  return { ...collections, [collectionName]: { ...collections[collectionName], [id]: record } };
}

test('returns valid data unchanged', () => {
  expect(validateData({ meta, collections })).toEqual({ meta, collections });
});

test.each([
  [{ billedCents: '100' }, 'has a missing or invalid value for “billedCents”'],
  [{ billedCents: 10.5 }, 'has a missing or invalid value for “billedCents”'],
  [{ allowedcents: 100 }, 'has the unknown field “allowedcents”'],
  [{ id: 'line-9' }, 'has an id that differs from its key “line-1”'],
  [{ claimId: 'claim-9' }, 'belongs to a claim that is missing'],
  [{ claimId: 'constructor' }, 'belongs to a claim that is missing'],
  [{ decision: 'partial' }, 'is partly covered but has no allowed amount'],
  [
    { allowedCents: 100_001 },
    'has an allowed amount that is not between zero and its billed amount',
  ],
  [{ allowedCents: -1 }, 'has an allowed amount that is not between zero and its billed amount'],
])('refuses an invoice line with %j', (patch, expectedProblem) => {
  const data = { meta, collections: patchRecord('invoiceLines', 'line-1', patch) };

  expect(() => validateData(data)).toThrow(
    `The invoice line “Emergency treatment” ${expectedProblem}.`,
  );
});

const TERM_CHANGE = collections.policies['policy-1'].termChanges[0];

test.each([
  ['pets', 'pet-1', { photoUri: '../mmkv/records.jpg' }, 'invalid value for “photoUri”'],
  ['evidenceItems', 'evidence-1', { imageUris: ['/a.jpg'] }, 'invalid value for “imageUris.0”'],
  ['policies', 'policy-1', { petId: 'pet-9' }, 'belongs to a pet that is missing'],
  ['policies', 'policy-1', { endDate: '2026-08-31' }, 'ends before it starts'],
  ['policies', 'policy-1', { termChanges: [TERM_CHANGE, TERM_CHANGE] }, 'two sets of terms'],
  ['policies', 'policy-1', { termChanges: [{ ...TERM_CHANGE, limit: 1 }] }, 'unknown field'],
  ['claims', 'claim-1', { policyId: 'policy-9' }, 'belongs to a policy that is missing'],
  ['claims', 'claim-1', { treatmentDate: '2026-02-30' }, 'invalid value for “treatmentDate”'],
  ['claims', 'claim-1', { treatmentDate: '2026-08-31' }, 'outside the dates of its policy'],
  ['claims', 'claim-1', { treatmentDate: '2028-09-01' }, 'outside the dates of its policy'],
  ['claims', 'claim-1', { submittedDate: undefined }, 'has no submitted date'],
  ['timelineEvents', 'payment-1', { amountCents: undefined }, 'a payment without an amount'],
  ['timelineEvents', 'status-1', { nextStatus: undefined }, 'a status change without a status'],
  ['discrepancies', 'discrepancy-1', { diffCents: 1 }, 'is not paid minus expected'],
])('refuses %s.%s with %j', (collectionName, id, patch, expectedMessage) => {
  const data = { meta, collections: patchRecord(collectionName, id, patch) };

  expect(() => validateData(data)).toThrow(expectedMessage);
});

test('accepts a discount with a negative allowed amount', () => {
  const discount = { billedCents: -500, allowedCents: -200 };
  const data = { meta, collections: patchRecord('invoiceLines', 'line-1', discount) };

  expect(validateData(data).collections.invoiceLines['line-1']).toMatchObject(discount);
});

test('refuses a claim with 501 lines', () => {
  const lines = Array.from({ length: 501 }, (_, index) => createLine({ id: `line-${index}` }));
  const invoiceLines = Object.fromEntries(lines.map((line) => [line.id, line]));

  expect(() => validateData({ meta, collections: { ...collections, invoiceLines } })).toThrow(
    'The claim “Upset stomach” has more than 500 lines.',
  );
});

test.each([
  [{ timelineEvents: undefined }, 'The section “timelineEvents” is missing or damaged.'],
  [{ timelineEvents: [] }, 'The section “timelineEvents” is missing or damaged.'],
  [{ entitlement: {} }, 'The section “entitlement” is unknown.'],
])('refuses collections with %p', (patch, expectedMessage) => {
  expect(() => validateData({ meta, collections: { ...collections, ...patch } })).toThrow(
    expectedMessage,
  );
});
