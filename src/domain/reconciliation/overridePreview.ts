import { calculatePayout, type Payout } from './calculatePayout';
import { getAllowedCents } from './lineTotals';
import type { OverrideKind } from './overrideKind';
import type { Reconciliation } from './reconciliation';

const INPUT_NAMES = {
  allowed: 'allowedCents',
  deductible: 'deductibleRemainingCents',
  annualLimit: 'annualLimitRemainingCents',
} as const satisfies Record<OverrideKind, keyof Payout>;

/** Returns the amount that the formula now uses for the input that `overrideKind` replaces. */
export function getOverridableCents(
  payout: Payout,
  overrideKind: OverrideKind,
): number | undefined {
  return payout[INPUT_NAMES[overrideKind]];
}

/** Returns the claim's payout as it would be with `amountCents` saved as its override. */
export function calculateWithOverride(
  reconciliation: Reconciliation,
  overrideKind: OverrideKind,
  amountCents: number,
): Payout {
  const inputCents =
    overrideKind === 'allowed'
      ? getAllowedCents(reconciliation.lineTotals, amountCents)
      : amountCents;
  return calculatePayout({ ...reconciliation, [INPUT_NAMES[overrideKind]]: inputCents });
}
