import type { CalendarDate } from '../dates/calendarDate';
import type { Reconciliation } from '../reconciliation/reconciliation';

/** The progress of one deductible or limit. */
export type Balance = {
  /** The amount in the policy's terms. */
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

/** `scopeReconciliations` are the claims that share the deductible, in claim order. */
export function createDeductibleBalance(
  amountCents: number,
  remainingCents: number,
  scopeReconciliations: readonly Reconciliation[],
): Balance {
  let isAdjusted = false;
  let metDate: CalendarDate | undefined;
  scopeReconciliations.forEach(({ claim, deductibleAppliedCents, deductibleRemainingCents }) => {
    if (claim.deductibleRemainingOverrideCents !== undefined) isAdjusted = true;
    if (deductibleRemainingCents === 0) return;
    metDate = deductibleAppliedCents === deductibleRemainingCents ? claim.treatmentDate : undefined;
  });

  const balance = createBalance(amountCents, remainingCents, isAdjusted);
  if (remainingCents === 0) balance.metDate = metDate;
  return balance;
}
