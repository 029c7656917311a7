import type { Claim, ClaimStatus } from '../records/claim';
import type { Payout } from './calculatePayout';
import type { LineTotals } from './lineTotals';

/** One claim's figures, from its bill to the difference between the payment and the formula. */
export type Reconciliation = Payout & {
  claim: Claim;
  lineTotals: LineTotals;
  billedCents: number;
  paidCents: number;
  paymentCount: number;
  /** `paidCents − expectedCents`, so negative for an underpayment. */
  diffCents: number;
  /** The claim is decided and `diffCents` is not 0. */
  isFlagged: boolean;
};

/** Whether the insurer has decided, so that the payment can be compared with the formula. */
export function isDecidedStatus(status: ClaimStatus): boolean {
  return status === 'paid' || status === 'denied' || status === 'appealed';
}
