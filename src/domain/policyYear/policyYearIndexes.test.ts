import { createClaim, createPolicy } from '../../../test/builders';
import { getNearestYearIndex, getLastYearIndex } from './policyYearIndexes';

it('selects the year that contains today', () => {
  expect(getNearestYearIndex(createPolicy({ startDate: '2024-09-01' }), '2027-01-10')).toBe(2);
});

it('selects the first year of a policy that has not started', () => {
  expect(getNearestYearIndex(createPolicy({ startDate: '2027-03-01' }), '2027-01-10')).toBe(0);
});

it('selects the final year of a policy that has ended', () => {
  const policy = createPolicy({ startDate: '2023-09-01', endDate: '2025-08-31' });

  expect(getNearestYearIndex(policy, '2027-01-10')).toBe(1);
});

it('extends the last year to a claim with a future treatment date', () => {
  const claims = [createClaim({ treatmentDate: '2027-09-01' })];

  expect(getLastYearIndex(createPolicy(), claims, '2027-01-10')).toBe(1);
});
