import {
  type ClaimSpec,
  createPolicyRecords,
  reconcileLastClaim,
  USD_FORMAT,
} from '../../../../test/reconciliation/createPolicyRecords';
import { describeNoMatch } from './describeNoMatch';

function describeClaim(claim: ClaimSpec) {
  return describeNoMatch(reconcileLastClaim(createPolicyRecords({}, [claim])), USD_FORMAT);
}

test('gives the allowed amount and the deductible that would each produce the payment', () => {
  expect(describeClaim({ paidCents: 51_200 }).figures).toEqual([
    { label: 'An allowed amount of $890.00', formula: '($890.00 − $250.00) × 80% = $512.00' },
    { label: 'A deductible of $360.00', formula: '($1,000.00 − $360.00) × 80% = $512.00' },
  ]);
});

test('gives no allowed amount above the bill', () => {
  expect(describeClaim({ paidCents: 70_400 }).figures).toMatchObject([
    { label: 'A deductible of $120.00' },
  ]);
});

test('gives ranges for a payment of 0.00', () => {
  expect(describeClaim({ paidCents: 0 }).figures.map(({ label }) => label)).toEqual([
    'An allowed amount of $250.00 or less',
    'A deductible of $1,000.00 or more',
  ]);
});

test('points to the allowed lines of a denied claim', () => {
  expect(describeClaim({ status: 'denied' }).title).toBe(
    'The claim is denied, but $1,000.00 is entered as allowed',
  );
});

test('says so when no amount produces the payment', () => {
  expect(describeClaim({ paidCents: 99_900 })).toMatchObject({
    detail: 'No allowed amount or deductible gives $999.00 on this bill.',
    figures: [],
  });
});

test('says that pending lines add nothing to the expected amount', () => {
  expect(describeClaim({ lines: [{ decision: 'pending' }], paidCents: 55_000 }).detail).toBe(
    'The expected amount leaves out 1 pending line. The amount below would give $550.00.',
  );
});

test('points to the missing decisions of a claim that was paid before any', () => {
  expect(describeClaim({ lines: [{ decision: 'pending' }], paidCents: 55_000 }).title).toBe(
    'No line has a decision yet',
  );
});
