import { createPolicy, US_FORMATTER } from '../../../test/builders';
import { describeRenewal } from './describeRenewal';

test.each([
  [{}, 'Renews Sep 1'],
  [{ startDate: '2024-02-29' }, 'Renews Feb 28'],
  [{ startDate: '2027-02-01' }, 'Starts Feb 1'],
  [{ endDate: '2027-08-31' }, 'Ends Aug 31'],
  [{ endDate: '2027-01-09' }, 'Ended Jan 9'],
])('describes a policy with %j as "%s"', (overrides, expectedText) => {
  expect(describeRenewal(createPolicy(overrides), '2027-01-10', US_FORMATTER)).toBe(expectedText);
});
