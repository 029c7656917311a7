import { createClaim, createLine, createPet, createPolicy } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { getLines } from '../../../test/lineBuilders';
import type { Policy } from '../../domain/records/policy';
import { reconciliationAtom } from '../records/reconciliationAtoms';
import { claimAtom } from '../records/recordAtoms';
import { moveLines } from './moveLines';
import { moveTargetsAtom } from './moveTargetsAtom';

const TO_EXISTING_CLAIM = { claimId: 'claim-1', lineIds: ['line-1'], targetClaimId: 'claim-2' };
const TO_NEW_CLAIM = {
  ...TO_EXISTING_CLAIM,
  targetClaimId: 'claim-3',
  newClaim: { policyId: 'policy-2', treatmentDate: '2026-10-14' },
};

function createTwoPetContext(secondPolicy: Partial<Policy> = {}) {
  return createTestContext({
    records: {
      pets: [createPet(), createPet({ id: 'pet-2', name: 'Juniper' })],
      policies: [createPolicy(), createPolicy({ id: 'policy-2', petId: 'pet-2', ...secondPolicy })],
      claims: [
        createClaim({ clinic: 'Maple Vet' }),
        createClaim({ id: 'claim-2', policyId: 'policy-2' }),
      ],
      invoiceLines: [
        createLine(),
        createLine({ id: 'line-2', claimId: 'claim-2', sortIndex: 4, billedCents: 25_000 }),
      ],
    },
  });
}

describe('moveLines', () => {
  it('appends the lines to the other claim', () => {
    const context = createTwoPetContext();

    moveLines(context, TO_EXISTING_CLAIM);

    expect(getLines(context, 'claim-2').map((line) => line.id)).toEqual(['line-2', 'line-1']);
  });

  it('recalculates both claims', () => {
    const context = createTwoPetContext();

    moveLines(context, TO_EXISTING_CLAIM);

    expect(context.store.get(reconciliationAtom('claim-1'))?.expectedCents).toBe(0);
    expect(context.store.get(reconciliationAtom('claim-2'))?.expectedCents).toBe(80_000);
  });

  it('creates a draft with the same clinic on the policy of another pet', () => {
    const context = createTwoPetContext();

    moveLines(context, TO_NEW_CLAIM);

    expect(context.store.get(claimAtom('claim-3'))).toMatchObject({
      policyId: 'policy-2',
      clinic: 'Maple Vet',
      status: 'draft',
    });
  });

  it('refuses a claim in another currency', () => {
    const context = createTwoPetContext({ currency: 'GBP' });

    expect(moveLines(context, TO_EXISTING_CLAIM)).toMatchObject({
      message: 'These lines are in USD, and that policy uses GBP',
    });
  });

  it('creates no claim on a policy in another currency', () => {
    const context = createTwoPetContext({ currency: 'GBP' });

    moveLines(context, TO_NEW_CLAIM);

    expect(context.store.get(claimAtom('claim-3'))).toBeUndefined();
  });

  it('asks for a condition when the policy of the new claim needs one', () => {
    const context = createTwoPetContext({ deductibleBasis: 'perCondition' });

    expect(moveLines(context, TO_NEW_CLAIM)).toMatchObject({ fieldName: 'condition' });
  });
});

describe('moveTargetsAtom', () => {
  it('lists the other claims', () => {
    const { claimTargets } = createTwoPetContext().store.get(moveTargetsAtom('claim-1'));

    expect(claimTargets.map(({ claim }) => claim.id)).toEqual(['claim-2']);
  });

  it('leaves out policies in another currency', () => {
    const context = createTwoPetContext({ currency: 'GBP' });

    const { policyTargets } = context.store.get(moveTargetsAtom('claim-1'));

    expect(policyTargets.map(({ policy }) => policy.id)).toEqual(['policy-1']);
  });
});
