import { createClaim, createLine, createPolicy } from '../../../test/builders';
import { createClaimContext } from '../../../test/createClaimContext';
import { requirePro, SUCCESS } from '../commandResult';
import { reconciliationAtom } from '../records/reconciliationAtoms';
import { policyAtom } from '../records/recordAtoms';
import { removeTermChange } from './removeTermChange';
import { savePolicy } from './savePolicy';

const RENEWAL = {
  effectiveDate: '2027-09-01',
  deductibleCents: 25_000,
  ratePct: 70,
  calculationOrder: 'deductibleFirst',
};

function createContext(policyOverrides = {}, claims = [createClaim()]) {
  const invoiceLines = claims.length === 0 ? [] : [createLine()];
  const policies = [createPolicy(policyOverrides)];
  return createClaimContext({}, { records: { policies, claims, invoiceLines } });
}

function getPolicy({ store }) {
  return store.get(policyAtom('policy-1'));
}

it('refuses a second policy on the free tier', () => {
  expect(savePolicy(createContext(), createPolicy({ id: 'policy-2' }))).toEqual(
    requirePro('additionalPolicy'),
  );
});

it.each([
  [{ insurer: ' ' }, 'insurer', 'Enter the insurer’s name'],
  [{ ratePct: 100.5 }, 'ratePct', 'Enter a rate from 0 to 100'],
  [{ endDate: '2026-08-31' }, 'endDate', 'Enter the start date or a later one'],
  [
    { startDate: '2026-10-15' },
    'startDate',
    'The claim “Upset stomach” is for treatment on Oct 14, 2026. Enter that date or an earlier one.',
  ],
  [
    { endDate: '2026-10-13' },
    'endDate',
    'The claim “Upset stomach” is for treatment on Oct 14, 2026. Enter that date or a later one.',
  ],
])('refuses %j', (overrides, fieldName, message) => {
  expect(savePolicy(createContext(), createPolicy(overrides))).toMatchObject({
    fieldName,
    message,
  });
});

it.each([
  ['deductibleBasis', 'perCondition'],
  ['conditionLimit', { amountCents: 100_000, basis: 'perCondition' }],
])('refuses a per-condition %s while a claim has no condition', (fieldName, value) => {
  const context = createContext({}, [createClaim({ condition: undefined })]);

  const result = savePolicy(context, createPolicy({ [fieldName]: value }), { kind: 'correction' });

  expect(result).toMatchObject({
    fieldName,
    message: 'This needs a condition on every claim. Add one to the claim from Oct 14, 2026 first.',
  });
});

describe('changed terms', () => {
  it('need a choice when the policy has claims', () => {
    expect(savePolicy(createContext(), createPolicy({ ratePct: 90 }))).toMatchObject({
      fieldName: 'termsEdit',
    });
  });

  it('need no choice when the policy has no claims', () => {
    expect(savePolicy(createContext({}, []), createPolicy({ ratePct: 90 }))).toEqual(SUCCESS);
  });

  it('apply to past claims as a correction', () => {
    const context = createContext();

    savePolicy(context, createPolicy({ ratePct: 90 }), { kind: 'correction' });

    expect(context.store.get(reconciliationAtom('claim-1'))?.expectedCents).toBe(67_500);
  });

  it('remove a limit as a correction', () => {
    const context = createContext({ annualLimitCents: 10_000 });

    savePolicy(context, createPolicy(), { kind: 'correction' });

    expect(getPolicy(context)).toEqual(createPolicy());
  });

  it('leave the first terms unchanged when they start on a date', () => {
    const context = createContext();

    savePolicy(context, createPolicy({ ratePct: 70 }), {
      kind: 'newTerms',
      effectiveDate: '2027-09-01',
    });

    expect(getPolicy(context)).toEqual(createPolicy({ termChanges: [RENEWAL] }));
  });
});

describe('with a term change', () => {
  const createRenewedContext = () => createContext({ termChanges: [RENEWAL] });

  it('keeps all terms when the input repeats the latest', () => {
    const context = createRenewedContext();

    savePolicy(context, createPolicy({ ratePct: 70, notes: 'Renewed' }));

    expect(getPolicy(context)).toEqual(createPolicy({ termChanges: [RENEWAL], notes: 'Renewed' }));
  });

  it('corrects the latest terms by default', () => {
    const context = createRenewedContext();

    savePolicy(context, createPolicy({ ratePct: 60 }), { kind: 'correction' });

    expect(getPolicy(context)).toMatchObject({ ratePct: 80, termChanges: [{ ratePct: 60 }] });
  });

  it('corrects the terms in effect on termsDate', () => {
    const context = createRenewedContext();

    savePolicy(context, createPolicy({ ratePct: 60 }), {
      kind: 'correction',
      termsDate: '2026-09-01',
    });

    expect(getPolicy(context)).toMatchObject({ ratePct: 60, termChanges: [{ ratePct: 70 }] });
  });

  it('moves the change to effectiveDate', () => {
    const context = createRenewedContext();

    savePolicy(context, createPolicy({ ratePct: 70 }), {
      kind: 'correction',
      effectiveDate: '2027-08-01',
    });

    expect(getPolicy(context).termChanges).toEqual([{ ...RENEWAL, effectiveDate: '2027-08-01' }]);
  });

  it.each([
    ['2026-08-31', 'Enter a date within this policy, which starts on Sep 1, 2026'],
    ['2026-09-01', 'Enter a date after Sep 1, 2026, when the policy starts'],
    ['2027-09-01', 'Other terms already start on Sep 1, 2027. Enter another date.'],
  ])('refuses new terms from %s', (effectiveDate, message) => {
    const result = savePolicy(createRenewedContext(), createPolicy(), {
      kind: 'newTerms',
      effectiveDate,
    });

    expect(result).toMatchObject({ fieldName: 'effectiveDate', message });
  });

  it('refuses an end date before the change', () => {
    const result = savePolicy(
      createRenewedContext(),
      createPolicy({ ratePct: 70, endDate: '2027-08-31' }),
    );

    expect(result).toMatchObject({ fieldName: 'endDate' });
  });

  it('removes the change', () => {
    const context = createRenewedContext();

    removeTermChange(context, 'policy-1', '2027-09-01');

    expect(getPolicy(context)).toEqual(createPolicy());
  });
});
