import {
  type ClaimSpec,
  createPolicyRecords,
  reconcileLastClaim,
  USD_FORMAT,
} from '../../../test/reconciliation/createPolicyRecords';
import type { Policy } from '../records/policy';
import { describeMathSteps } from './describeMathSteps';
import type { MathStep } from './mathStep';

function describeLastClaim(policy: Partial<Policy>, ...claims: ClaimSpec[]) {
  return describeMathSteps(reconcileLastClaim(createPolicyRecords(policy, claims)), USD_FORMAT);
}

test('gives each step its formula with the real numbers', () => {
  const lines: ClaimSpec['lines'] = [100_000, { billedCents: 11_200, decision: 'denied' }];

  const steps = describeLastClaim({ annualLimitCents: 1_000_000 }, { lines, paidCents: 55_000 });

  expect(steps.map(({ label, formula, amountCents }) => [label, formula, amountCents])).toEqual([
    ['Billed', '2 invoice lines', 111_200],
    ['Allowed', '$1,112.00 − $112.00 not allowed', 100_000],
    ['Deductible applied', '$250.00 was left', -25_000],
    ['At the 80% rate', '($1,000.00 − $250.00) × 80%', 60_000],
    ['After the annual limit', 'Within the $10,000.00 left', 60_000],
    ['Expected', 'From the figures entered', 60_000],
    ['Paid', '1 payment', 55_000],
    ['Difference', '$550.00 − $600.00', -5000],
  ]);
});

test('puts the rate before the deductible when the terms do', () => {
  const steps = describeLastClaim({ calculationOrder: 'rateFirst' }, {});

  expect(steps.slice(2, 4).map(({ formula }) => formula)).toEqual([
    '$1,000.00 × 80%',
    '$250.00 was left, taken from $800.00',
  ]);
});

test.each<[MathStep['kind'], string, Partial<Policy>, ClaimSpec[]]>([
  ['billed', '2 invoice lines: $1,000.00 − $50.00 off', {}, [{ lines: [100_000, -5000] }]],
  ['allowed', '$1,000.00 − $1,000.00 pending', {}, [{ lines: [{ decision: 'pending' }] }]],
  ['allowed', 'The insurer’s total, as entered', {}, [{ allowedTotalOverrideCents: 90_000 }]],
  [
    'allowed',
    '$750.00 of the charges − $75.00 of the discount',
    {},
    [{ lines: [75_000, { billedCents: 25_000, decision: 'denied' }, -10_000] }],
  ],
  ['deductible', '$250.00 was left, more than the $100.00 allowed', {}, [{ lines: [10_000] }]],
  [
    'deductible',
    '$250.00 was left, more than the $80.00 after the rate',
    { calculationOrder: 'rateFirst' },
    [{ lines: [10_000] }],
  ],
  ['deductible', '$150.00 of the $250.00 was left', {}, [{ lines: [10_000] }, {}]],
  ['deductible', 'None of the $250.00 was left', {}, [{}, {}]],
  [
    'deductible',
    '$400.00 was left, as entered',
    {},
    [{ deductibleRemainingOverrideCents: 40_000 }],
  ],
  ['deductible', 'Waived for this claim', {}, [{ isDeductibleWaived: true }]],
  ['annualLimit', '$600.00 capped at the $500.00 left', { annualLimitCents: 50_000 }, [{}]],
  [
    'conditionLimit',
    '$600.00 capped at the $400.00 left',
    { conditionLimit: { amountCents: 40_000, basis: 'perCondition' } },
    [{}],
  ],
  ['expected', 'Without 1 pending line', {}, [{ lines: [{ decision: 'pending' }] }]],
])('describes the %s step as "%s"', (kind, formula, policy, claims) => {
  expect(describeLastClaim(policy, ...claims).find((step) => step.kind === kind)?.formula).toBe(
    formula,
  );
});

test('states no difference before a decision', () => {
  expect(describeLastClaim({}, {}).at(-1)).toMatchObject({
    kind: 'difference',
    amountCents: undefined,
  });
});

test('states no difference for a payment while every line is pending', () => {
  const steps = describeLastClaim({}, { lines: [{ decision: 'pending' }], paidCents: 55_000 });

  expect(steps.at(-1)).toMatchObject({
    formula: 'Known once the lines are decided',
    amountCents: undefined,
  });
});

test('states no amount for an annual limit that the policy does not have', () => {
  const step = describeLastClaim({}, {}).find(({ kind }) => kind === 'annualLimit');

  expect(step?.amountCents).toBeUndefined();
});

test('labels the expected amount as provisional while a line is pending', () => {
  const steps = describeLastClaim({}, { lines: [{ decision: 'pending' }] });

  expect(steps.find(({ kind }) => kind === 'expected')?.label).toBe('Expected so far');
});
