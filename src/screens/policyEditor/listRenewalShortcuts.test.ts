import { createPolicy, US_FORMATTER } from '../../../test/builders';
import { listRenewalShortcuts } from './listRenewalShortcuts';

const TERM_CHANGE = {
  effectiveDate: '2026-06-01',
  deductibleCents: 15_000,
  ratePct: 80,
  calculationOrder: 'deductibleFirst',
};

function listLabels(policyOverrides) {
  const policy = createPolicy({ startDate: '2025-06-01', ...policyOverrides });
  return listRenewalShortcuts(policy, '2027-01-10', US_FORMATTER).map(({ label }) => label);
}

test('lists the anniversaries before and after today', () => {
  expect(listLabels({})).toEqual(['Last renewal, Jun 1, 2026', 'Next renewal, Jun 1, 2027']);
});

test('omits the start date in the first policy year', () => {
  expect(listLabels({ startDate: '2026-06-01' })).toEqual(['Next renewal, Jun 1, 2027']);
});

test('omits an anniversary on which other terms start', () => {
  expect(listLabels({ termChanges: [TERM_CHANGE] })).toEqual(['Next renewal, Jun 1, 2027']);
});

test('omits an anniversary after the end date', () => {
  expect(listLabels({ endDate: '2027-05-31' })).toEqual(['Last renewal, Jun 1, 2026']);
});
