import type { Claim } from '../../records/claim';
import type { InvoiceLine } from '../../records/invoiceLine';
import type { CalculationOrder } from '../../records/policy';
import type { Payout } from '../calculatePayout';

/** One change to the inputs of the calculation. */
export type Assumption =
  | { kind: 'calculationOrder'; calculationOrder: CalculationOrder }
  | { kind: 'draftClaim'; draftClaims: Claim[] }
  | { kind: 'offsetByOtherClaim'; otherClaim: Claim }
  | { kind: 'deductibleAppliedAgain'; deductibleCents: number }
  | { kind: 'deductibleAlreadyMet' }
  | { kind: 'secondDeductible'; firstDeductibleCents: number }
  /** `isPolicyWide`: the payment also results when the earlier claims use `ratePct`. */
  | { kind: 'differentRate'; ratePct: number; isPolicyWide: boolean }
  /** Leaving out any one of `lines` gives the payment. */
  | { kind: 'linesExcluded'; lines: InvoiceLine[] }
  /** Covering all pending `lines`, or any one of the denied `lines`, gives the payment. */
  | { kind: 'linesIncluded'; decision: 'pending' | 'denied'; lines: InvoiceLine[] }
  | { kind: 'rounding' };

/** The calculation rerun under an assumption. */
export type Scenario = { assumption: Assumption; payout: Payout };

export type DifferenceCause = (
  Assumption | { kind: 'combination'; assumptions: [Assumption, Assumption] }
) & {
  /**
   * The rerun calculation, whose `expectedCents` is the payment. `offsetByOtherClaim` and
   * `rounding` act after the formula, so theirs is the claim's own.
   */
  payout: Payout;
  /** The match may be a coincidence. */
  isTentative: boolean;
};

export function listAssumptions(cause: DifferenceCause): Assumption[] {
  return cause.kind === 'combination' ? cause.assumptions : [cause];
}
