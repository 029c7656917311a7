import type { CalendarDate } from '../dates/calendarDate';
import type { ClaimStatus } from '../records/claim';
import type { Payee } from '../records/timelineEvent';

/** Denies the claim's lines with one reason. */
export type LineDenial = { explanation?: string; isDisputed: boolean };

/** A value that does not apply to `nextStatus` is ignored. */
export type StatusChangeInput = {
  nextStatus: ClaimStatus;
  /** Defaults to the claim's own. */
  submittedDate?: CalendarDate;
  /** Required for `paid` and `denied`. */
  decisionDate?: CalendarDate;
  /** For `paid` and `denied`. When absent, the policy's appeal window applies. */
  appealDueDate?: CalendarDate;
  /** For `appealed`. Defaults to today. */
  appealDate?: CalendarDate;
  /** For `paid`: a new payment. Required, and can be 0, when the claim has no payment yet. */
  paidCents?: number;
  payee?: Payee;
  /** For `paid`: covers the lines that `findCoverableLines` returns. */
  shouldCoverLines?: boolean;
  /** For `denied`. */
  denial?: LineDenial;
};
