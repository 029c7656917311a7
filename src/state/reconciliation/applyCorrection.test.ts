import { getEvents } from '../../../test/claimEvents';
import { createTestContext } from '../../../test/createTestContext';
import {
  type ClaimSpec,
  createPolicyRecords,
  toSeedOptions,
} from '../../../test/reconciliation/createPolicyRecords';
import type { Correction } from '../../domain/reconciliation/causes/correction';
import type { Policy } from '../../domain/records/policy';
import { reconciliationAtom } from '../records/reconciliationAtoms';
import { policyAtom } from '../records/recordAtoms';
import { applyCorrection } from './applyCorrection';
import { previewCorrection } from './previewCorrection';

function createContext(claims: ClaimSpec[], policy: Partial<Policy> = {}) {
  return createTestContext(toSeedOptions(createPolicyRecords(policy, claims)));
}

const DENY_FIRST_LINE: Correction = {
  lineDecision: { lineIds: ['claim-2-line-1'], decision: 'denied' },
};

test.each<[string, Correction, number]>([
  ['the order', { calculationOrder: 'rateFirst' }, 63_000],
  ['the rate', { ratePct: 70 }, 59_500],
  ['the deductible', { deductibleRemainingCents: 0 }, 80_000],
  ['a draft', { waivedClaimIds: ['claim-1'] }, 60_000],
  ['a line', DENY_FIRST_LINE, 60_000],
])('saves a correction of %s', (_subject, correction, expectedCents) => {
  const context = createContext([
    { status: 'draft', lines: [10_000] },
    { lines: [10_000, 90_000] },
  ]);

  applyCorrection(context, 'claim-2', correction);

  expect(context.store.get(reconciliationAtom('claim-2'))?.expectedCents).toBe(expectedCents);
});

test('corrects the rate only in the terms that the claim uses', () => {
  const renewal = {
    effectiveDate: '2026-10-01',
    deductibleCents: 0,
    ratePct: 80,
    calculationOrder: 'rateFirst',
  } as const;
  const context = createContext([{}], { termChanges: [renewal] });

  applyCorrection(context, 'claim-1', { ratePct: 70 });

  expect(context.store.get(policyAtom('policy-1'))).toMatchObject({
    ratePct: 80,
    termChanges: [{ ratePct: 70 }],
  });
});

test('logs a corrected line of an appealed claim on the timeline', () => {
  const context = createContext([{}, { status: 'appealed' }]);

  applyCorrection(context, 'claim-2', DENY_FIRST_LINE);

  expect(getEvents(context.store, 'claim-2')).toHaveLength(1);
});

test('previews only the other claims whose expected amount changes', () => {
  const context = createContext([{}, {}, { treatmentDate: '2027-09-01' }]);

  expect(previewCorrection(context, 'claim-1', { calculationOrder: 'rateFirst' })).toMatchObject([
    { claim: { id: 'claim-3' }, previousExpectedCents: 60_000, expectedCents: 55_000 },
  ]);
});
