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

/** Describes a flagged claim for which `findDifferenceCauses` found nothing. */
export function describeNoMatch(
  reconciliation: Reconciliation,
  format: FigureFormat,
): NoMatchDescription {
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

  const paid = formatCents(paidCents);
  const subject = figures.length === 1 ? 'This' : 'Either of these';
  const isDeniedInFull = reconciliation.claim.status === 'denied' && paidCents === 0;
  return {
    title: isDeniedInFull
      ? `The claim is denied, but ${formatCents(reconciliation.allowedCents)} is entered as allowed`
      : 'No usual cause matches this payment',
    detail:
      figures.length === 0
        ? `No allowed amount or deductible gives ${paid} on this bill.`
        : `${subject} would give ${paid}:`,
    figures,
    question: `Which allowed amount, deductible and rate led to ${paid}? Can I have that in writing?`,
  };
}
