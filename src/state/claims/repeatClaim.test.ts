import { createClaim, createLine, createPet, createPolicy } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { claimAtom, claimLinesAtom } from '../records/recordAtoms';
import { repeatClaim } from './repeatClaim';

const ENDED_POLICY = createPolicy({ endDate: '2026-12-31' });

function createRepeatedContext(policies = [createPolicy()]) {
  const claims = [createClaim({ status: 'denied', clinic: 'Maple Vet', insurerClaimNo: 'C-1' })];
  const invoiceLines = [createLine({ decision: 'denied', reasonCode: 'E4', isDisputed: true })];
  const context = createTestContext({
    records: { pets: [createPet()], policies, claims, invoiceLines },
  });
  repeatClaim(context, 'claim-1', 'claim-2');
  return context;
}

it('creates a draft for today with only the clinic and condition', () => {
  expect(createRepeatedContext().store.get(claimAtom('claim-2'))).toEqual({
    id: 'claim-2',
    policyId: 'policy-1',
    treatmentDate: '2027-01-10',
    clinic: 'Maple Vet',
    condition: 'Upset stomach',
    status: 'draft',
    createdAt: expect.any(String),
    updatedAt: expect.any(String),
  });
});

it('copies the lines without their decisions', () => {
  expect(createRepeatedContext().store.get(claimLinesAtom('claim-2'))).toEqual([
    createLine({ id: expect.any(String), claimId: 'claim-2', decision: 'pending' }),
  ]);
});

it('copies the lines once on a double tap', () => {
  const context = createRepeatedContext();

  repeatClaim(context, 'claim-1', 'claim-2');

  expect(context.store.get(claimLinesAtom('claim-2'))).toHaveLength(1);
});

it('uses the current policy of the pet when the original policy has ended', () => {
  const { store } = createRepeatedContext([
    ENDED_POLICY,
    createPolicy({ id: 'policy-2', startDate: '2027-01-01' }),
  ]);

  expect(store.get(claimAtom('claim-2'))?.policyId).toBe('policy-2');
});

it('uses the last day of an ended policy when the pet has no other', () => {
  expect(createRepeatedContext([ENDED_POLICY]).store.get(claimAtom('claim-2'))?.treatmentDate).toBe(
    '2026-12-31',
  );
});
