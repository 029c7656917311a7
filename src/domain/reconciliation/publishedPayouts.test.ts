import publishedPayouts from '../../../test/fixtures/published-payouts.json';
import { createPolicy } from '../../../test/builders';
import { createPolicyRecords } from '../../../test/reconciliation/createPolicyRecords';
import { policySchema } from '../records/policy';
import { findDifferenceCauses } from './findDifferenceCauses';
import { reconcileClaims } from './reconcileClaims';

const cases = publishedPayouts.map(({ name, policy, claims }) => ({
  name,
  policy: policySchema.parse({ ...createPolicy(), ...policy }),
  expectedAmounts: claims.map((claim) => claim.expectedCents),
  claimSpecs: claims.map(({ condition, billedCents, allowedCents, expectedCents }) => ({
    condition,
    lines: [{ billedCents, allowedCents, decision: 'partial' as const }],
    paidCents: expectedCents,
  })),
}));

test.each(cases)(
  'gives the published payout of $name',
  ({ policy, claimSpecs, expectedAmounts }) => {
    const reconciliations = reconcileClaims(createPolicyRecords(policy, claimSpecs));

    expect([...reconciliations.values()].map((claim) => claim.expectedCents)).toEqual(
      expectedAmounts,
    );
  },
);

test.each(cases.filter(({ policy }) => policy.calculationOrder === 'rateFirst'))(
  'explains the payout of $name by the order when it is entered with the default order',
  ({ policy, claimSpecs }) => {
    const records = createPolicyRecords(
      { ...policy, calculationOrder: 'deductibleFirst' },
      claimSpecs,
    );

    const firstKinds = [...reconcileClaims(records).values()]
      .filter(({ isFlagged }) => isFlagged)
      .map(({ claim }) => findDifferenceCauses(records, claim.id)[0]?.kind);

    expect(firstKinds).toEqual(['calculationOrder']);
  },
);
