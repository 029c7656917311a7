import type { PolicyTerms } from '../records/policy';
import { applyRate } from './centsArithmetic';

/** What is left before a claim. A limit is undefined when the terms have none. */
export type Remainders = {
  deductibleRemainingCents: number;
  annualLimitRemainingCents: number | undefined;
  conditionLimitRemainingCents: number | undefined;
};

/** The input that depends on the claim alone. */
export type ClaimInput = { allowedCents: number; isDeductibleWaived: boolean };

export type PayoutInput = ClaimInput & Remainders & { terms: PolicyTerms };

/** The amount of each step of the formula. */
export type PayoutSteps = {
  deductibleAppliedCents: number;
  /** The result of the rate step, in either order. */
  amountAfterRateCents: number;
  /** After the deductible and the rate, before the limits. */
  reimbursableCents: number;
  expectedCents: number;
};

export type Payout = PayoutInput & PayoutSteps;

/** The reimbursement formula. Every figure, estimate and explanation comes from this function. */
export function calculateSteps(
  { allowedCents, isDeductibleWaived }: ClaimInput,
  { calculationOrder, ratePct }: PolicyTerms,
  { deductibleRemainingCents, annualLimitRemainingCents, conditionLimitRemainingCents }: Remainders,
): PayoutSteps {
  const deductibleCents = isDeductibleWaived ? 0 : deductibleRemainingCents;

  let deductibleAppliedCents: number;
  let amountAfterRateCents: number;
  let reimbursableCents: number;
  if (calculationOrder === 'deductibleFirst') {
    deductibleAppliedCents = Math.min(allowedCents, deductibleCents);
    amountAfterRateCents = applyRate(allowedCents - deductibleAppliedCents, ratePct);
    reimbursableCents = amountAfterRateCents;
  } else {
    amountAfterRateCents = applyRate(allowedCents, ratePct);
    deductibleAppliedCents = Math.min(amountAfterRateCents, deductibleCents);
    reimbursableCents = amountAfterRateCents - deductibleAppliedCents;
  }

  const expectedCents = Math.min(
    reimbursableCents,
    annualLimitRemainingCents ?? reimbursableCents,
    conditionLimitRemainingCents ?? reimbursableCents,
  );
  return { deductibleAppliedCents, amountAfterRateCents, reimbursableCents, expectedCents };
}

/** Returns the formula's input with its steps. Any other property of `input` is left out. */
export function calculatePayout(input: PayoutInput): Payout {
  return {
    terms: input.terms,
    allowedCents: input.allowedCents,
    isDeductibleWaived: input.isDeductibleWaived,
    deductibleRemainingCents: input.deductibleRemainingCents,
    annualLimitRemainingCents: input.annualLimitRemainingCents,
    conditionLimitRemainingCents: input.conditionLimitRemainingCents,
    ...calculateSteps(input, input.terms, input),
  };
}
