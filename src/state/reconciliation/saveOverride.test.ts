import { createTestContext } from '../../../test/createTestContext';
import {
  type ClaimSpec,
  createPolicyRecords,
  toSeedOptions,
} from '../../../test/reconciliation/createPolicyRecords';
import { reconciliationAtom } from '../records/reconciliationAtoms';
import { type OverrideInput, saveOverride } from './saveOverride';

function saveOnClaim(claim: ClaimSpec, input: Omit<OverrideInput, 'claimId'>) {
  const context = createTestContext(toSeedOptions(createPolicyRecords({}, [claim])));
  const result = saveOverride(context, { claimId: 'claim-1', ...input });
  return { result, expectedCents: context.store.get(reconciliationAtom('claim-1'))?.expectedCents };
}

test('recalculates the claim from a deductible override', () => {
  expect(saveOnClaim({}, { overrideKind: 'deductible', amountCents: 10_000 }).expectedCents).toBe(
    72_000,
  );
});

test('removes the override when the amount is undefined', () => {
  const claim = { allowedTotalOverrideCents: 50_000 };

  expect(
    saveOnClaim(claim, { overrideKind: 'allowed', amountCents: undefined }).expectedCents,
  ).toBe(60_000);
});

test('refuses an allowed total above the bill', () => {
  expect(saveOnClaim({}, { overrideKind: 'allowed', amountCents: 100_001 })).toMatchObject({
    result: { errorCode: 'invalidInput', message: 'Enter $1,000.00 or less, the amount billed' },
    expectedCents: 60_000,
  });
});

test('refuses a negative amount', () => {
  expect(saveOnClaim({}, { overrideKind: 'deductible', amountCents: -1 }).result).toMatchObject({
    errorCode: 'invalidInput',
  });
});

test('refuses a limit override on a policy without a limit', () => {
  expect(saveOnClaim({}, { overrideKind: 'annualLimit', amountCents: 100 }).result).toMatchObject({
    message: 'Add an annual limit to the policy first',
  });
});
