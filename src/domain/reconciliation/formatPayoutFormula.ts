import type { Payout } from './calculatePayout';
import type { FigureFormat } from './figureFormat';

/** Formats the rate step of `payout`: `($1,000.00 − $250.00) × 80%`. */
export function formatRateStep(payout: Payout, { formatCents, formatRate }: FigureFormat): string {
  const { terms, allowedCents, deductibleAppliedCents } = payout;
  const allowed = formatCents(allowedCents);
  const isAfterDeductible =
    terms.calculationOrder === 'deductibleFirst' && deductibleAppliedCents > 0;
  const base = isAfterDeductible
    ? `(${allowed} − ${formatCents(deductibleAppliedCents)})`
    : allowed;
  return `${base} × ${formatRate(terms.ratePct)}`;
}

/** Formats `payout` as one equation: `$1,000.00 × 80% − $250.00 = $550.00`. */
export function formatPayoutFormula(payout: Payout, format: FigureFormat): string {
  const { terms, deductibleAppliedCents, reimbursableCents, expectedCents } = payout;
  const { formatCents } = format;
  const deductibleTerm =
    terms.calculationOrder === 'rateFirst' && deductibleAppliedCents > 0
      ? ` − ${formatCents(deductibleAppliedCents)}`
      : '';
  const limitClause =
    expectedCents < reimbursableCents ? `, limited to ${formatCents(expectedCents)}` : '';
  const expression = `${formatRateStep(payout, format)}${deductibleTerm}`;
  return `${expression} = ${formatCents(reimbursableCents)}${limitClause}`;
}
