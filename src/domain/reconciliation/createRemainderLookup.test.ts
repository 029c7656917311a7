import { createPolicyRecords } from '../../../test/reconciliation/createPolicyRecords';
import { createRemainderLookup } from './createRemainderLookup';
import { reconcileClaims } from './reconcileClaims';

const records = createPolicyRecords(
  { deductibleBasis: 'perCondition', annualLimitCents: 100_000 },
  [
    { condition: 'Limp', lines: [5000], deductibleRemainingOverrideCents: 20_000 },
    { condition: 'Otitis', treatmentDate: '2026-11-20' },
  ],
);

test.each([
  ['2026-10-13', 25_000, 100_000],
  ['2026-10-14', 15_000, 100_000],
  ['2027-08-31', 15_000, 40_000],
  ['2027-09-01', 25_000, 100_000],
])('on %s leaves %i of the deductible and %i of the limit', (date, deductibleCents, limitCents) => {
  const getRemainders = createRemainderLookup(records.policy, reconcileClaims(records), date);

  expect(getRemainders('limp')).toMatchObject({
    deductibleRemainingCents: deductibleCents,
    annualLimitRemainingCents: limitCents,
  });
});
