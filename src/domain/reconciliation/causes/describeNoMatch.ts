import { formatCount } from '../../format/formatCount';
import { getClaimOutcome } from '../../headline/claimOutcome';
import { estimatePendingCovered } from '../estimates';
import type { FigureFormat } from '../figureFormat';
import { formatPayoutFormula } from '../formatPayoutFormula';
import type { Reconciliation } from '../reconciliation';
import { findImpliedPayouts } from './findImpliedPayouts';

export type NoMatchDescription = {
  title: string;
  detail: string;
  /** The inputs that would each give the payment. */
  figures: { label: string; formula: string }[];
  question: string;
};

function listImpliedFigures(
  reconciliation: Reconciliation,
  format: FigureFormat,
): NoMatchDescription['figures'] {
  const { formatCents } = format;
  const { paidCents } = reconciliation;
  const { withOtherAllowed, withOtherDeductible } = findImpliedPayouts(reconciliation);
  const figures: NoMatchDescription['figures'] = [];
  if (withOtherAllowed !== undefined) {
    const { allowedCents } = withOtherAllowed;
    const range = paidCents === 0 && allowedCents > 0 ? ' or less' : '';
    figures.push({
      label: `An allowed amount of ${formatCents(allowedCents)}${range}`,
      formula: formatPayoutFormula(withOtherAllowed, format),
    });
  }
  if (withOtherDeductible !== undefined) {
    const range = paidCents === 0 ? ' or more' : '';
    figures.push({
      label: `A deductible of ${formatCents(withOtherDeductible.deductibleAppliedCents)}${range}`,
      formula: formatPayoutFormula(withOtherDeductible, format),
    });
  }
  return figures;
}

function describePendingLines(reconciliation: Reconciliation): string[] {
  const estimate = estimatePendingCovered(reconciliation);
  if (estimate === undefined) return [];
  return [`The expected amount leaves out ${formatCount(estimate.lineCount, 'pending line')}.`];
}

function getTitle(reconciliation: Reconciliation, { formatCents }: FigureFormat): string {
  const { claim, allowedCents, paidCents } = reconciliation;
  if (getClaimOutcome(reconciliation) === 'paidBeforeLines') return 'No line has a decision yet';
  return claim.status === 'denied' && paidCents === 0
    ? `The claim is denied, but ${formatCents(allowedCents)} is entered as allowed`
    : 'No usual cause matches this payment';
}

/** Describes a flagged claim for which `findDifferenceCauses` found nothing. */
export function describeNoMatch(
  reconciliation: Reconciliation,
  format: FigureFormat,
): NoMatchDescription {
  const figures = listImpliedFigures(reconciliation, format);
  const paid = format.formatCents(reconciliation.paidCents);
  const figuresCaption =
    figures.length === 0
      ? `No allowed amount or deductible gives ${paid} on this bill.`
      : `${figures.length === 1 ? 'The amount' : 'Either amount'} below would give ${paid}.`;
  return {
    title: getTitle(reconciliation, format),
    detail: [...describePendingLines(reconciliation), figuresCaption].join(' '),
    figures,
    question: `Which allowed amount, deductible and rate led to ${paid}? Can I have that in writing?`,
  };
}
