import {
  type ClaimSpec,
  createPolicyRecords,
  reconcileLastClaim,
  USD_FORMAT,
} from '../../../test/reconciliation/createPolicyRecords';
import { listCallAmounts, listCallFormulas } from './callFigures';

const PENDING_LINES: ClaimSpec['lines'] = [{ decision: 'pending' }];

const reconcileClaim = (claim: ClaimSpec) => reconcileLastClaim(createPolicyRecords({}, [claim]));

test.each([
  [55_000, 'Less than expected'],
  [65_000, 'More than expected'],
])('labels the difference of a payment of %i cents "%s"', (paidCents, label) => {
  const amounts = listCallAmounts(reconcileClaim({ paidCents }), USD_FORMAT);

  expect(amounts.at(-1)).toEqual({ label, amountCents: 5000 });
});

test('lists no difference while every line is pending', () => {
  const reconciliation = reconcileClaim({ lines: PENDING_LINES, paidCents: 55_000 });

  expect(listCallAmounts(reconciliation, USD_FORMAT).at(-1)?.label).toBe('Paid');
});

test('gives only the estimate while nothing is allowed', () => {
  expect(listCallFormulas(reconcileClaim({ lines: PENDING_LINES }), [], USD_FORMAT)).toEqual([
    { label: 'If the pending line is covered', formula: '($1,000.00 − $250.00) × 80% = $600.00' },
  ]);
});

test('gives the amounts that would produce an unexplained payment', () => {
  const formulas = listCallFormulas(reconcileClaim({ paidCents: 51_200 }), [], USD_FORMAT);

  expect(formulas.map(({ label }) => label)).toEqual([
    'Expected, from your entries',
    'An allowed amount of $890.00 would give the payment',
    'A deductible of $360.00 would give the payment',
  ]);
});
