import { createPolicy } from '../../../test/builders';
import { getPolicyYearIndex, getPolicyYearRange } from './policyYearRange';

test.each([
  ['2026-09-01', 0, '2026-09-01', '2027-08-31'],
  ['2026-01-01', 2, '2028-01-01', '2028-12-31'],
  ['2024-02-29', 0, '2024-02-29', '2025-02-27'],
  ['2024-02-29', 3, '2027-02-28', '2028-02-28'],
  ['2024-02-29', 4, '2028-02-29', '2029-02-27'],
  ['2023-03-01', 0, '2023-03-01', '2024-02-29'],
])('from %s, year %i runs from %s to %s', (policyStartDate, yearIndex, startDate, endDate) => {
  const policy = createPolicy({ startDate: policyStartDate });

  expect(getPolicyYearRange(policy, yearIndex)).toEqual({ startDate, endDate });
});

test('ends the last year on the end date of the policy', () => {
  const policy = createPolicy({ startDate: '2026-09-01', endDate: '2027-01-15' });

  expect(getPolicyYearRange(policy, 0).endDate).toBe('2027-01-15');
});

test.each([
  ['2024-02-28', -1],
  ['2025-02-27', 0],
  ['2025-02-28', 1],
  ['2028-02-28', 3],
  ['2028-02-29', 4],
])('puts %s in year %i of a policy that starts on 29 February 2024', (date, yearIndex) => {
  expect(getPolicyYearIndex('2024-02-29', date)).toBe(yearIndex);
});
