import { createClaim, createLine, createPet, createPolicy } from '../../../test/builders';
import { getEvents } from '../../../test/claimEvents';
import { createTestContext } from '../../../test/createTestContext';
import { RECORD_NOT_FOUND, requirePro, SUCCESS } from '../commandResult';
import { claimAtom, metaAtom } from '../records/recordAtoms';
import { undoStatusChange } from '../status/undoStatusChange';
import { saveClaim } from './saveClaim';

const INPUT = { id: 'claim-1', policyId: 'policy-1', treatmentDate: '2026-10-14', status: 'draft' };
const DENIED_INPUT = {
  ...INPUT,
  status: 'denied',
  submittedDate: '2026-10-15',
  decisionDate: '2026-10-26',
};

function createContext(records = {}) {
  return createTestContext({
    records: { pets: [createPet()], policies: [createPolicy()], ...records },
  });
}

function getClaim({ store }) {
  return store.get(claimAtom('claim-1'));
}

it('fails when the policy does not exist', () => {
  expect(saveClaim(createContext(), { ...INPUT, policyId: 'policy-9' })).toEqual(RECORD_NOT_FOUND);
});

it.each([
  [
    { treatmentDate: '2026-08-31' },
    'treatmentDate',
    'Enter a date within this policy, which starts on Sep 1, 2026',
  ],
  [{ status: 'submitted' }, 'submittedDate', 'Enter the date you sent the claim'],
  [
    { status: 'submitted', submittedDate: '2026-10-13' },
    'submittedDate',
    'Enter the treatment date or a later one',
  ],
  [{ filingDueDate: '2026-10-13' }, 'filingDueDate', 'Enter the treatment date or a later one'],
  [
    { ...DENIED_INPUT, status: 'paid' },
    'paidCents',
    'Enter the amount paid, or 0 if nothing was paid',
  ],
])('refuses %j', (overrides, fieldName, message) => {
  expect(saveClaim(createContext(), { ...INPUT, ...overrides })).toMatchObject({
    fieldName,
    message,
  });
});

it('names both policy dates for a treatment after the end date', () => {
  const context = createContext({ policies: [createPolicy({ endDate: '2026-10-13' })] });

  expect(saveClaim(context, INPUT)).toMatchObject({
    message: 'Enter a date within this policy, which runs from Sep 1, 2026 to Oct 13, 2026',
  });
});

it('requires a condition on a per-condition policy', () => {
  const context = createContext({ policies: [createPolicy({ deductibleBasis: 'perCondition' })] });

  expect(saveClaim(context, { ...INPUT, condition: ' ' })).toMatchObject({
    fieldName: 'condition',
  });
});

it('keeps a field that the input omits and clears one that is undefined', () => {
  const context = createContext({
    claims: [createClaim({ allowedTotalOverrideCents: 500, clinic: 'Maple Vet' })],
  });

  saveClaim(context, { ...INPUT, clinic: undefined });

  expect(getClaim(context)).toMatchObject({ allowedTotalOverrideCents: 500, clinic: undefined });
});

it('commits nothing when no field changes', () => {
  const context = createContext({ claims: [createClaim()] });

  saveClaim(context, INPUT);

  expect(context.store.get(metaAtom).revision).toBe(1);
});

describe('a new denied claim', () => {
  function createDeniedContext() {
    const context = createContext();
    saveClaim(context, DENIED_INPUT);
    return context;
  }

  it('becomes an undecided draft when its status change is undone', () => {
    const context = createDeniedContext();
    const event = getEvents(context.store).find(({ undoState }) => undoState);

    undoStatusChange(context, event.id);

    expect(getClaim(context)).toMatchObject({ status: 'draft', decisionDate: undefined });
  });

  it('cannot return to draft by an edit', () => {
    expect(saveClaim(createDeniedContext(), INPUT)).toMatchObject({ fieldName: 'status' });
  });
});

describe('on the free tier, with one sent claim', () => {
  const createLimitedContext = () =>
    createContext({ claims: [createClaim({ id: 'claim-2', status: 'submitted' })] });

  it('allows a draft', () => {
    expect(saveClaim(createLimitedContext(), INPUT)).toEqual(SUCCESS);
  });

  it('refuses a second sent claim and stores no draft', () => {
    const context = createLimitedContext();

    const result = saveClaim(context, {
      ...INPUT,
      status: 'submitted',
      submittedDate: '2026-10-15',
    });

    expect(result).toEqual(requirePro('additionalSentClaim'));
    expect(getClaim(context)).toBeUndefined();
  });

  it('allows a further status change of the sent claim', () => {
    expect(
      saveClaim(createLimitedContext(), { ...INPUT, id: 'claim-2', status: 'pending' }),
    ).toEqual(SUCCESS);
  });
});

describe('a move to a policy in another currency', () => {
  const records = {
    policies: [createPolicy(), createPolicy({ id: 'policy-2', currency: 'GBP' })],
    claims: [createClaim()],
  };

  it('is refused for a claim with amounts', () => {
    const context = createContext({ ...records, invoiceLines: [createLine()] });

    expect(saveClaim(context, { ...INPUT, policyId: 'policy-2' })).toMatchObject({
      fieldName: 'policyId',
      message: 'This claim’s amounts are in USD, and that policy uses GBP. Choose a policy in USD.',
    });
  });

  it('is allowed for a claim without amounts', () => {
    expect(saveClaim(createContext(records), { ...INPUT, policyId: 'policy-2' })).toEqual(SUCCESS);
  });
});
