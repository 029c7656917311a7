import fc from 'fast-check';

import { US_FORMATTER } from '../../../test/builders';
import { calculateReference, divideHalfUp } from '../../../test/reconciliation/calculateReference';
import {
  policyRecordsArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/reconciliation/policyRecordsArbitrary';
import { MAX_AMOUNT_CENTS, MAX_LINES_PER_CLAIM } from '../inputLimits';
import type { PolicyRecords } from '../records/policyRecords';
import { applyRate } from './centsArithmetic';
import { estimatePendingCovered } from './estimates';
import { getAllowedCentsByLineId } from './getAllowedCentsByLineId';
import { getBillBreakdown } from './getBillBreakdown';
import { reconcileClaims } from './reconcileClaims';

function checkProperty(assertRecords: (records: PolicyRecords) => void) {
  fc.assert(fc.property(policyRecordsArbitrary, assertRecords), PROPERTY_OPTIONS);
}

test('equals the BigInt reference for every claim', () => {
  checkProperty((records) => {
    const reconciliations = reconcileClaims(records);

    calculateReference(records).forEach((figures, claimId) => {
      expect(reconciliations.get(claimId)).toMatchObject(figures);
    });
  });
});

test('applies a rate as BigInt does, up to the largest possible bill', () => {
  const amountArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS * MAX_LINES_PER_CLAIM });
  const basisPointsArbitrary = fc.oneof(
    fc.integer({ min: 0, max: 10_000 }),
    fc.integer({ min: 0, max: 100 }).map((ratePct) => ratePct * 100),
  );

  fc.assert(
    fc.property(amountArbitrary, basisPointsArbitrary, (amountCents, basisPoints) => {
      const expectedCents = divideHalfUp(BigInt(amountCents) * BigInt(basisPoints), 10_000n);
      expect(applyRate(amountCents, basisPoints / 100)).toBe(Number(expectedCents));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 10_000 },
  );
});

test('does not depend on the order of the records', () => {
  checkProperty((records) => {
    const reordered = {
      ...records,
      claims: [...records.claims].reverse(),
      lines: [...records.lines].sort((first, second) => first.sortIndex - second.sortIndex),
    };

    expect([...reconcileClaims(reordered)]).toEqual([...reconcileClaims(records)]);
  });
});

test('splits every bill into parts that sum to it', () => {
  checkProperty((records) => {
    reconcileClaims(records).forEach((reconciliation) => {
      const { parts } = getBillBreakdown(reconciliation, US_FORMATTER);

      const totalCents = parts.reduce((total, part) => total + part.amountCents, 0);
      expect(totalCents).toBe(Math.max(0, reconciliation.billedCents));
    });
  });
});

test('gives lines allowed amounts that sum to the allowed total', () => {
  checkProperty((records) => {
    reconcileClaims(records).forEach(({ claim, allowedCents, billedCents }) => {
      if (claim.allowedTotalOverrideCents !== undefined) return;
      const lines = records.lines.filter((line) => line.claimId === claim.id);

      const amounts = [...getAllowedCentsByLineId(lines).values()];

      const totalCents = amounts.reduce((total, amountCents) => total + amountCents, 0);
      expect(Math.max(0, Math.min(totalCents, billedCents))).toBe(allowedCents);
    });
  });
});

test('estimates the amount that covering the pending lines gives', () => {
  checkProperty((records) => {
    reconcileClaims(records).forEach((reconciliation, claimId) => {
      const lines = records.lines.map((line) =>
        line.claimId === claimId && line.decision === 'pending' && line.billedCents >= 0
          ? { ...line, decision: 'covered' as const, allowedCents: undefined }
          : line,
      );

      const estimate = estimatePendingCovered(reconciliation) ?? reconciliation;

      const reference = calculateReference({ ...records, lines }).get(claimId);
      expect(estimate.expectedCents).toBe(reference?.expectedCents);
    });
  });
});
