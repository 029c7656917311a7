import type { PolicyTerms } from '../records/policy';
import { applyRate } from './centsArithmetic';

/** What is left before a claim. A limit is undefined when the terms have none. */
export type Remainders = {
  deductibleRemainingCents: number;
  annualLimitRemainingCents: number | undefined;
  conditionLimitRemainingCents: number | undefined;
};

export type PayoutInput = Remainders & {
  terms: PolicyTerms;
  allowedCents: number;
  isDeductibleWaived: boolean;
};

/** The formula's input and the amount of each of its steps. */
export type Payout = PayoutInput & {
  deductibleAppliedCents: number;
  /** The result of the rate step, in either order. */
  amountAfterRateCents: number;
  /** After the deductible and the rate, before the limits. */
  reimbursableCents: number;
  expectedCents: number;
};

/** The reimbursement formula. Every figure, estimate and explanation comes from this function. */
export function calculatePayout(input: PayoutInput): Payout {
  const { terms, allowedCents, annualLimitRemainingCents, conditionLimitRemainingCents } = input;
  const deductibleCents = input.isDeductibleWaived ? 0 : input.deductibleRemainingCents;

  let deductibleAppliedCents: number;
  let amountAfterRateCents: number;
  let reimbursableCents: number;
  if (terms.calculationOrder === 'deductibleFirst') {
    deductibleAppliedCents = Math.min(allowedCents, deductibleCents);
    amountAfterRateCents = applyRate(allowedCents - deductibleAppliedCents, terms.ratePct);
    reimbursableCents = amountAfterRateCents;
  } else {
    amountAfterRateCents = applyRate(allowedCents, terms.ratePct);
    deductibleAppliedCents = Math.min(amountAfterRateCents, deductibleCents);
    reimbursableCents = amountAfterRateCents - deductibleAppliedCents;
  }

  // The properties are listed because an object spread per claim is slow on Hermes.
  return {
    terms,
    allowedCents,
    isDeductibleWaived: input.isDeductibleWaived,
    deductibleRemainingCents: input.deductibleRemainingCents,
    annualLimitRemainingCents,
    conditionLimitRemainingCents,
    deductibleAppliedCents,
    amountAfterRateCents,
    reimbursableCents,
    expectedCents: Math.min(
      reimbursableCents,
      annualLimitRemainingCents ?? reimbursableCents,
      conditionLimitRemainingCents ?? reimbursableCents,
    ),
  };
}
