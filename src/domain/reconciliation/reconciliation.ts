import type { ClaimStatus } from '../records/claim';
import type { Payout } from './calculatePayout';
import type { ClaimTotals } from './claimTotals';

/** One claim's figures, from its bill to the difference between the payment and the formula. */
export type Reconciliation = Payout &
  ClaimTotals & {
    /** `paidCents − expectedCents`, so negative for an underpayment. */
    diffCents: number;
    /** The claim is decided and `diffCents` is not 0. */
    isFlagged: boolean;
  };

/** Whether the insurer has decided, so that the payment can be compared with the formula. */
export function isDecidedStatus(status: ClaimStatus): boolean {
  return status === 'paid' || status === 'denied' || status === 'appealed';
}
