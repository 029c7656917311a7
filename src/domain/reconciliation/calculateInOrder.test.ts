import { createClaim, createPolicy, createTermChange } from '../../../test/builders';
import { calculateInOrder } from './calculateInOrder';
import { calculateSteps } from './calculatePayout';
import { sumClaim } from './claimTotals';

it('gives each claim the terms of its date, also when several changes lie between two claims', () => {
  const termChanges = [
    createTermChange({ effectiveDate: '2027-03-01', ratePct: 50 }),
    createTermChange({ effectiveDate: '2026-11-01', ratePct: 70 }),
    createTermChange({ effectiveDate: '2026-12-01', ratePct: 60 }),
  ];
  const sortedTotals = ['2026-10-31', '2026-12-01', '2027-02-28', '2027-03-01'].map(
    (treatmentDate) => sumClaim(createClaim({ treatmentDate })),
  );
  const ratesPct = [];

  calculateInOrder(createPolicy({ termChanges }), sortedTotals, (totals, terms, remainders) => {
    ratesPct.push(terms.ratePct);
    return calculateSteps(totals, terms, remainders);
  });

  expect(ratesPct).toEqual([80, 60, 60, 50]);
});
