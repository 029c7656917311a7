import type { CalendarDate } from '../dates/calendarDate';
import type { Reconciliation } from '../reconciliation/reconciliation';

/** The progress of one deductible or limit. */
export type Balance = {
  /** The amount in the policy's terms. For a met deductible, in those of the claim that met it. */
  amountCents: number;
  usedCents: number;
  /** Can exceed `amountCents` after an override. */
  remainingCents: number;
  /** A claim in the scope has an override. */
  isAdjusted: boolean;
  /** The treatment date of the claim that met a deductible. Absent when an override met it. */
  metDate?: CalendarDate;
};

export function createBalance(
  amountCents: number,
  remainingCents: number,
  isAdjusted: boolean,
): Balance {
  const usedCents = Math.max(0, amountCents - remainingCents);
  return { amountCents, usedCents, remainingCents, isAdjusted };
}

/**
 * `scopeReconciliations` are the claims that share the deductible, in claim order. Returns undefined
 * for a deductible of 0 that no override changed.
 */
export function createDeductibleBalance(
  amountCents: number,
  remainingCents: number,
  scopeReconciliations: readonly Reconciliation[],
): Balance | undefined {
  const isAdjusted = scopeReconciliations.some(
    ({ claim }) => claim.deductibleRemainingOverrideCents !== undefined,
  );
  if (amountCents === 0 && !isAdjusted) return undefined;

  const lastUse = scopeReconciliations.filter((use) => use.deductibleRemainingCents > 0).pop();
  const isMetByLastUse =
    remainingCents === 0 &&
    lastUse !== undefined &&
    lastUse.deductibleAppliedCents === lastUse.deductibleRemainingCents;
  if (!isMetByLastUse) return createBalance(amountCents, remainingCents, isAdjusted);
  return {
    ...createBalance(lastUse.terms.deductibleCents, 0, isAdjusted),
    metDate: lastUse.claim.treatmentDate,
  };
}
