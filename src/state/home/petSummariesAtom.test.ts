import {
  createClaim,
  createDiscrepancy,
  createLine,
  createPayment,
  createPet,
  createPolicy,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { petSummariesAtom } from './petSummariesAtom';

/** `claim-1` is paid 50.00 too little in USD, and `claim-2` 10.00 too much in `secondCurrency`. */
function getSummary({ secondCurrency = 'USD', discrepancies = [] } = {}) {
  const records = {
    pets: [createPet()],
    policies: [createPolicy(), createPolicy({ id: 'policy-2', currency: secondCurrency })],
    claims: [
      createClaim({ status: 'paid' }),
      createClaim({ id: 'claim-2', policyId: 'policy-2', status: 'paid' }),
      createClaim({ id: 'claim-3' }),
    ],
    invoiceLines: [createLine()],
    timelineEvents: [
      createPayment(55_000),
      createPayment(1000, { id: 'payment-2', claimId: 'claim-2' }),
    ],
    discrepancies,
  };
  return createTestContext({ records }).store.get(petSummariesAtom)[0];
}

it('counts the claims of all policies by status', () => {
  expect(getSummary().claimCountsByStatus).toMatchObject({ draft: 1, paid: 2, denied: 0 });
});

it('adds the differences in one currency', () => {
  expect(getSummary().openDifferences).toEqual([
    { currency: 'USD', diffCents: -4000, claimIds: ['claim-1', 'claim-2'], hasUnderpayment: true },
  ]);
});

it('keeps currencies apart', () => {
  expect(getSummary({ secondCurrency: 'GBP' }).openDifferences).toMatchObject([
    { currency: 'USD', diffCents: -5000 },
    { currency: 'GBP', diffCents: 1000, hasUnderpayment: false },
  ]);
});

it('omits a difference that the user resolved', () => {
  const discrepancies = [createDiscrepancy({ resolved: true, note: 'Explained on the call' })];

  expect(getSummary({ discrepancies }).openDifferences).toMatchObject([{ claimIds: ['claim-2'] }]);
});
