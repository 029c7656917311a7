import type { CalendarDate } from '../dates/calendarDate';
import { describeElapsedDays } from '../deadlines/dueDate';
import { formatCount } from '../format/formatCount';
import type { Formatter } from '../format/formatter';
import type { Reconciliation } from '../reconciliation/reconciliation';
import type { Claim } from '../records/claim';
import { getClaimOutcome } from './claimOutcome';

export type SummaryTone = 'neutral' | 'accent' | 'danger' | 'appeal';

export type ClaimSummary = { text: string; tone: SummaryTone };

export type ClaimSummaryInput = {
  reconciliation: Reconciliation;
  /** False when the claim is not flagged, or when the user has resolved its difference. */
  hasOpenDifference: boolean;
  currency: string;
  formatter: Formatter;
  today: CalendarDate;
};

export function describeSubmission(claim: Claim, today: CalendarDate): string {
  if (claim.status === 'draft' || claim.submittedDate === undefined) return 'Not sent yet';
  return `Sent ${describeElapsedDays(claim.submittedDate, today)}`;
}

/** Returns the one line that describes a claim in a list. */
export function getClaimSummary(input: ClaimSummaryInput): ClaimSummary {
  const { reconciliation, formatter, currency } = input;
  const { claim, diffCents, lineTotals } = reconciliation;
  const disputeSummary: ClaimSummary = {
    text: `${formatCount(lineTotals.disputedLineCount, 'line')} questioned`,
    tone: 'appeal',
  };
  if (reconciliation.isFlagged && !input.hasOpenDifference) {
    if (lineTotals.disputedLineCount > 0) return disputeSummary;
    return { text: 'Difference resolved', tone: 'neutral' };
  }
  const difference = formatter.formatMoney(Math.abs(diffCents), currency);

  switch (getClaimOutcome(reconciliation)) {
    case 'undecided':
      return { text: describeSubmission(claim, input.today), tone: 'neutral' };
    case 'underpaid':
      return { text: `${difference} less than expected`, tone: 'danger' };
    case 'overpaid':
      return { text: `${difference} more than expected`, tone: 'neutral' };
    case 'disputed':
      return disputeSummary;
    case 'appealed':
      return { text: 'Waiting on the appeal', tone: 'neutral' };
    case 'denied':
      return {
        text: reconciliation.paidCents > 0 ? 'Partly paid' : 'Nothing paid',
        tone: 'neutral',
      };
    case 'paidBeforeLines':
    case 'linesPending':
      if (lineTotals.lineCount === 0) return { text: 'No invoice lines yet', tone: 'neutral' };
      return {
        text: `${formatCount(lineTotals.pendingLineCount, 'line')} still pending`,
        tone: 'neutral',
      };
    case 'appliedToDeductible':
      return { text: 'Went toward your deductible', tone: 'neutral' };
    case 'nothingPaid':
      return { text: 'Nothing paid', tone: 'neutral' };
    case 'matched':
      return { text: 'Payment matches', tone: 'accent' };
  }
}
