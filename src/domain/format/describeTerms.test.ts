import { createPolicy, US_FORMATTER } from '../../../test/builders';
import { describeTerms } from './describeTerms';

test.each([
  [{ deductibleCents: 9950 }, '80% · $99.50 deductible'],
  [{ deductibleBasis: 'perCondition' }, '80% · $250 deductible per condition'],
  [{ annualLimitCents: 500_000 }, '80% · $250 deductible · $5,000 limit'],
  [
    { conditionLimit: { amountCents: 400_000, basis: 'perCondition' } },
    '80% · $250 deductible · $4,000 limit per condition',
  ],
])('describes a policy with %j as "%s"', (overrides, expectedText) => {
  expect(describeTerms(createPolicy(overrides), '2027-01-10', US_FORMATTER)).toBe(expectedText);
});
