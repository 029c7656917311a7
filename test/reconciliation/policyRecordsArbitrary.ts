import fc from 'fast-check';

import { MAX_AMOUNT_CENTS } from '../../src/domain/inputLimits';
import { claimStatusSchema } from '../../src/domain/records/claim';
import { type InvoiceLine, lineDecisionSchema } from '../../src/domain/records/invoiceLine';
import { calculationOrderSchema, deductibleBasisSchema } from '../../src/domain/records/policy';
import type { PolicyRecords } from '../../src/domain/records/policyRecords';
import { createPolicyRecords } from './createPolicyRecords';

export const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 1000 };

function createRareArbitrary<Value>(
  arbitrary: fc.Arbitrary<Value>,
): fc.Arbitrary<Value | undefined> {
  return fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, { arbitrary, weight: 1 });
}

const centsArbitrary = fc.oneof(
  { arbitrary: fc.noBias(fc.integer({ min: 0, max: 150_000 })), weight: 12 },
  { arbitrary: fc.constantFrom(0, 1, 10_000, 25_000), weight: 3 },
  { arbitrary: fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), weight: 1 },
);

// The dates lie on both sides of the anniversaries of both start dates.
const dateArbitrary = fc.constantFrom(
  ...['2024-09-01', '2024-12-31', '2025-02-27', '2025-02-28', '2025-03-01', '2025-08-31'],
  ...['2025-09-01', '2028-02-28', '2028-02-29'],
);

const termArbitraries = {
  deductibleCents: centsArbitrary,
  ratePct: fc.oneof(
    fc.constantFrom(0, 50, 70, 80, 90, 100),
    fc.noBias(fc.integer({ min: 0, max: 10_000 })).map((basisPoints) => basisPoints / 100),
  ),
  calculationOrder: fc.constantFrom(...calculationOrderSchema.options),
  annualLimitCents: fc.option(centsArbitrary, { nil: undefined, freq: 2 }),
  conditionLimit: createRareArbitrary(
    fc.record({
      amountCents: centsArbitrary,
      basis: fc.constantFrom('perCondition', 'perConditionLifetime'),
    }),
  ),
};

const policyArbitrary = fc.record({
  ...termArbitraries,
  startDate: fc.constantFrom('2024-02-29', '2024-09-01'),
  deductibleBasis: fc.constantFrom(...deductibleBasisSchema.options),
  termChanges: fc.uniqueArray(fc.record({ ...termArbitraries, effectiveDate: dateArbitrary }), {
    maxLength: 2,
    selector: (change) => change.effectiveDate,
  }),
});

const lineArbitrary = fc
  .record({
    amountCents: centsArbitrary,
    sign: fc.constantFrom(1, 1, 1, 1, 1, -0.2),
    decision: fc.constantFrom('covered', 'covered', ...lineDecisionSchema.options),
    allowedPct: createRareArbitrary(fc.integer({ min: 0, max: 100 })),
    isDisputed: fc.boolean(),
  })
  .map(({ amountCents, sign, decision, allowedPct, isDisputed }): Partial<InvoiceLine> => {
    const billedCents = Math.floor(amountCents * sign) || 0;
    const pct = decision === 'partial' ? (allowedPct ?? 50) : allowedPct;
    const allowedCents = pct === undefined ? undefined : Math.trunc((billedCents * pct) / 100) || 0;
    return { billedCents, decision, allowedCents, isDisputed };
  });

const claimArbitrary = fc.record({
  treatmentDate: dateArbitrary,
  createdAt: fc.constantFrom('2028-03-01T08:00:00.000Z', '2028-03-01T09:00:00.000Z'),
  condition: fc.constantFrom('Otitis', ' otitis ', 'OTITIS', 'Limp', undefined),
  status: fc.constantFrom(...claimStatusSchema.options),
  isDeductibleWaived: createRareArbitrary(fc.constant(true)),
  deductibleRemainingOverrideCents: createRareArbitrary(centsArbitrary),
  annualLimitRemainingOverrideCents: createRareArbitrary(centsArbitrary),
  allowedTotalOverrideCents: createRareArbitrary(centsArbitrary),
  lines: fc.array(lineArbitrary, { maxLength: 6 }),
  paidCents: fc.option(centsArbitrary, { nil: undefined }),
});

/** Policies that mix every basis, order, limit, term change, override, waiver and discount. */
export const policyRecordsArbitrary: fc.Arbitrary<PolicyRecords> = fc
  .tuple(policyArbitrary, fc.array(claimArbitrary, { minLength: 1, maxLength: 8 }))
  .map(([policy, claims]) => createPolicyRecords(policy, claims));
