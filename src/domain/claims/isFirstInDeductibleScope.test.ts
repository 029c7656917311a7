import { createClaim, createPolicy } from '../../../test/builders';
import { isFirstInDeductibleScope } from './isFirstInDeductibleScope';

const NEW_CLAIM = { id: 'claim-2', treatmentDate: '2026-11-01', condition: 'Allergy' };

it.each([
  ['an earlier claim in the policy year', {}, {}, false],
  ['a claim on the same day', {}, { treatmentDate: '2026-11-01' }, false],
  ['only a later claim', {}, { treatmentDate: '2026-12-01' }, true],
  ['only a claim in the previous policy year', { startDate: '2025-10-20' }, {}, true],
  ['only a claim with a waived deductible', {}, { isDeductibleWaived: true }, true],
  ['only a claim for another condition', { deductibleBasis: 'perCondition' }, {}, true],
  ['only its own stored version', {}, { id: 'claim-2' }, true],
])('evaluates a policy with %s', (_title, policyOverrides, claimOverrides, expected) => {
  const claims = [createClaim(claimOverrides)];

  expect(isFirstInDeductibleScope(createPolicy(policyOverrides), claims, NEW_CLAIM)).toBe(expected);
});

it('is false for a policy without a deductible', () => {
  expect(isFirstInDeductibleScope(createPolicy({ deductibleCents: 0 }), [], NEW_CLAIM)).toBe(false);
});
