import {
  type ClaimSpec,
  createPolicyRecords,
  reconcileLastClaim,
} from '../../../test/reconciliation/createPolicyRecords';
import { US_FORMATTER } from '../../../test/builders';
import { getBillBreakdown } from './getBillBreakdown';

function splitBill(claim: ClaimSpec, annualLimitCents?: number) {
  const reconciliation = reconcileLastClaim(createPolicyRecords({ annualLimitCents }, [claim]));
  const { parts, overpaymentCents } = getBillBreakdown(reconciliation, US_FORMATTER);
  return { parts: parts.map((part) => [part.label, part.amountCents]), overpaymentCents };
}

test('splits a decided claim into every part', () => {
  const lines: ClaimSpec['lines'] = [
    100_000,
    { billedCents: 7200, decision: 'denied' },
    { billedCents: 4000, decision: 'pending' },
  ];

  expect(splitBill({ lines, paidCents: 55_000 }, 58_000).parts).toEqual([
    ['Paid', 55_000],
    ['Difference', 3000],
    ['Deductible', 25_000],
    ['Your 20%', 15_000],
    ['Over the limit', 2000],
    ['Not allowed', 7200],
    ['Pending', 4000],
  ]);
});

test('shows the expected amount before a decision', () => {
  expect(splitBill({}).parts[0]).toEqual(['Expected', 60_000]);
});

test('keeps an overpayment out of the parts', () => {
  const { parts, overpaymentCents } = splitBill({ paidCents: 65_000 });

  expect([parts[0], overpaymentCents]).toEqual([['Paid as expected', 60_000], 5000]);
});
