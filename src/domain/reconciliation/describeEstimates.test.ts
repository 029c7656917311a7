import {
  type ClaimSpec,
  createPolicyRecords,
  reconcileLastClaim,
  USD_FORMAT,
} from '../../../test/reconciliation/createPolicyRecords';
import { describeEstimates } from './describeEstimates';

const DISPUTED_LINE = { billedCents: 7200, decision: 'denied', isDisputed: true } as const;

function describeClaim(claim: ClaimSpec) {
  return describeEstimates(reconcileLastClaim(createPolicyRecords({}, [claim])), USD_FORMAT);
}

test('estimates the claim with its pending lines covered', () => {
  expect(describeClaim({ lines: [{ decision: 'pending' }] })).toEqual([
    {
      kind: 'pending',
      title: 'If the pending line is covered',
      formula: '($1,000.00 − $250.00) × 80% = $600.00',
      summary: '$600.00 more than expected now',
    },
  ]);
});

test('estimates the claim with a disputed line covered in full', () => {
  expect(describeClaim({ lines: [100_000, DISPUTED_LINE] })).toMatchObject([
    { formula: '($1,072.00 − $250.00) × 80% = $657.60', summary: '$57.60 more than expected now' },
  ]);
});

test('adds a disputed line to an allowed total override', () => {
  const claim = { lines: [100_000, DISPUTED_LINE], allowedTotalOverrideCents: 90_000 };

  expect(describeClaim(claim)).toMatchObject([{ formula: '($972.00 − $250.00) × 80% = $577.60' }]);
});

test('says so when the deductible absorbs the disputed line', () => {
  expect(describeClaim({ lines: [DISPUTED_LINE] })).toMatchObject([
    { summary: 'No more than expected now, because it goes toward the deductible' },
  ]);
});

test('has no pending estimate when an allowed total replaces the decisions', () => {
  expect(describeClaim({ lines: [{ decision: 'pending' }], allowedTotalOverrideCents: 1 })).toEqual(
    [],
  );
});
