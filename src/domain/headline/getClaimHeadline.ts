import { describeElapsedDays } from '../deadlines/dueDate';
import { joinDetails } from '../format/joinDetails';
import {
  type Estimate,
  estimateDisputedCovered,
  estimatePendingCovered,
} from '../reconciliation/estimates';
import type { Reconciliation } from '../reconciliation/reconciliation';
import { getClaimOutcome, isAbsorbedByDeductible } from './claimOutcome';
import { type ClaimSummaryInput, describeSubmission, type SummaryTone } from './getClaimSummary';

type HeadlineFigure = {
  /** Undefined when the claim has nothing to calculate yet. */
  amountCents?: number;
  /** Follows the amount: `less than expected`. */
  label: string;
  tone: SummaryTone;
};

export type ClaimHeadline = HeadlineFigure & {
  /** `Expected $600.00 · Paid $550.00` */
  details: string;
};

function getDisputedFigure(reconciliation: Reconciliation): HeadlineFigure {
  const { disputedLineCount, disputedChargeCents } = reconciliation.lineTotals;
  const additionalCents = estimateDisputedCovered(reconciliation)?.additionalCents ?? 0;
  // A deductible or a limit can absorb the disputed lines, which leaves only their billed amount.
  if (additionalCents === 0) {
    return { amountCents: disputedChargeCents, label: 'questioned', tone: 'appeal' };
  }
  const subject = disputedLineCount === 1 ? 'line you question were' : 'lines you question were';
  return { amountCents: additionalCents, label: `more if the ${subject} covered`, tone: 'appeal' };
}

function describePendingCondition({ lineCount }: Estimate): string {
  return `if the pending ${lineCount === 1 ? 'line is' : 'lines are'} covered`;
}

function getUndecidedFigure(reconciliation: Reconciliation): HeadlineFigure {
  const { lineTotals, expectedCents } = reconciliation;
  if (lineTotals.lineCount === 0) return { label: 'No invoice lines yet', tone: 'neutral' };
  if (lineTotals.disputedLineCount > 0) return getDisputedFigure(reconciliation);

  const estimate = estimatePendingCovered(reconciliation);
  if (estimate !== undefined) {
    const label = describePendingCondition(estimate);
    return { amountCents: estimate.expectedCents, label, tone: 'neutral' };
  }
  if (isAbsorbedByDeductible(reconciliation)) {
    const amountCents = reconciliation.deductibleAppliedCents;
    return { amountCents, label: 'toward your deductible', tone: 'neutral' };
  }
  return { amountCents: expectedCents, label: 'expected', tone: 'neutral' };
}

function getDifferenceFigure(diffCents: number, isOpen: boolean): HeadlineFigure {
  const label = diffCents < 0 ? 'less than expected' : 'more than expected';
  return {
    amountCents: Math.abs(diffCents),
    label: isOpen ? label : `${label}, resolved`,
    tone: isOpen && diffCents < 0 ? 'danger' : 'neutral',
  };
}

function getFigure({ reconciliation, hasOpenDifference }: ClaimSummaryInput): HeadlineFigure {
  const { billedCents, paidCents, diffCents, deductibleAppliedCents } = reconciliation;
  switch (getClaimOutcome(reconciliation)) {
    case 'undecided':
      return getUndecidedFigure(reconciliation);
    case 'underpaid':
    case 'overpaid':
      return getDifferenceFigure(diffCents, hasOpenDifference);
    case 'disputed':
      return getDisputedFigure(reconciliation);
    case 'appealed':
      return { amountCents: paidCents, label: 'paid so far, under appeal', tone: 'appeal' };
    case 'denied':
      if (paidCents > 0) return { amountCents: paidCents, label: 'paid in all', tone: 'neutral' };
      if (billedCents === 0) return { label: 'Nothing paid', tone: 'danger' };
      return { amountCents: billedCents, label: 'billed, nothing paid', tone: 'danger' };
    case 'linesPending':
      return { amountCents: paidCents, label: 'paid, with lines still pending', tone: 'neutral' };
    case 'appliedToDeductible':
      return {
        amountCents: deductibleAppliedCents,
        label: 'went toward your deductible',
        tone: 'neutral',
      };
    case 'paidBeforeLines':
    case 'nothingPaid':
      return { amountCents: paidCents, label: 'paid', tone: 'neutral' };
    case 'matched':
      return { amountCents: paidCents, label: 'paid, as expected', tone: 'accent' };
  }
}

function getDetails({ reconciliation, formatter, currency, today }: ClaimSummaryInput): string {
  const { claim, lineTotals, billedCents, expectedCents, paidCents } = reconciliation;
  const billed = `Billed ${formatter.formatMoney(billedCents, currency)}`;
  const expected = `Expected ${formatter.formatMoney(expectedCents, currency)}`;
  const paid = `Paid ${formatter.formatMoney(paidCents, currency)}`;
  const estimate = estimatePendingCovered(reconciliation);
  const estimateText =
    estimate &&
    `${formatter.formatMoney(estimate.expectedCents, currency)} ${describePendingCondition(estimate)}`;

  switch (getClaimOutcome(reconciliation)) {
    case 'undecided':
      return joinDetails(
        lineTotals.lineCount > 0 ? billed : undefined,
        paidCents > 0 ? paid : undefined,
        describeSubmission(claim, today),
      );
    case 'paidBeforeLines':
      return estimateText ? `Expected ${estimateText}` : 'No invoice lines to compare it with yet';
    case 'underpaid':
    case 'overpaid':
      return joinDetails(estimateText ? `${expected}, or ${estimateText}` : expected, paid);
    case 'linesPending':
      return joinDetails(billed, `Expected ${estimateText}`);
    case 'disputed':
    case 'appliedToDeductible':
      return joinDetails(billed, paid);
    case 'denied':
      return joinDetails(
        paidCents > 0 ? billed : undefined,
        claim.decisionDate && `Denied ${describeElapsedDays(claim.decisionDate, today)}`,
      );
    default:
      return joinDetails(billed, expected);
  }
}

/** Returns the primary figure of a claim's screen, with its label. */
export function getClaimHeadline(input: ClaimSummaryInput): ClaimHeadline {
  return { ...getFigure(input), details: getDetails(input) };
}
