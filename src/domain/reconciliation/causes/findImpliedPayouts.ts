import { calculatePayout, type Payout } from '../calculatePayout';
import type { Reconciliation } from '../reconciliation';
import { findFirstIndex } from './findFirstIndex';

/** Each is undefined when no amount within the bill gives the payment. */
export type ImpliedPayouts = {
  withOtherAllowed: Payout | undefined;
  withOtherDeductible: Payout | undefined;
};

/**
 * Finds the largest allowed amount, and separately the smallest deductible, that would give the
 * payment. It bisects the formula, which is monotonic in both, instead of inverting it.
 */
export function findImpliedPayouts(reconciliation: Reconciliation): ImpliedPayouts {
  const { billedCents, allowedCents, paidCents } = reconciliation;
  const findPayout = (
    maxReductionCents: number,
    calculateWithReduction: (reductionCents: number) => Payout,
  ): Payout | undefined => {
    const reductionCents = findFirstIndex(
      maxReductionCents,
      (cents) => calculateWithReduction(cents).expectedCents <= paidCents,
    );
    const payout = calculateWithReduction(reductionCents);
    return payout.expectedCents === paidCents ? payout : undefined;
  };

  const maxAllowedCents = Math.max(0, billedCents);
  return {
    withOtherAllowed: findPayout(maxAllowedCents, (cents) =>
      calculatePayout({ ...reconciliation, allowedCents: maxAllowedCents - cents }),
    ),
    withOtherDeductible: findPayout(allowedCents, (deductibleRemainingCents) =>
      calculatePayout({ ...reconciliation, deductibleRemainingCents, isDeductibleWaived: false }),
    ),
  };
}
