import { toCalendarDate } from '../dates/calendarDate';
import { formatCount } from '../format/formatCount';
import type { TimelineEvent } from '../records/timelineEvent';
import type { FigureFormat } from './figureFormat';
import { formatRateStep } from './formatPayoutFormula';
import { splitUnallowedCents } from './getBillBreakdown';
import type { OverrideKind } from './overrideKind';
import { isDecidedStatus, type Reconciliation } from './reconciliation';

export type MathStep = {
  kind:
    | 'billed'
    | 'allowed'
    | 'deductible'
    | 'rate'
    | 'annualLimit'
    | 'conditionLimit'
    | 'expected'
    | 'paid'
    | 'difference';
  label: string;
  formula: string;
  /** Negative for the deductible. Undefined for a difference that cannot be stated yet. */
  amountCents: number | undefined;
  /** The override that can replace this step's input. */
  overrideKind?: OverrideKind;
};

const OVERRIDE_SUFFIX = ', as entered';

function describeBilled(reconciliation: Reconciliation, { formatCents }: FigureFormat): MathStep {
  const { lineCount, chargeCents, discountCents } = reconciliation.lineTotals;
  const discountClause =
    discountCents > 0 ? `: ${formatCents(chargeCents)} − ${formatCents(discountCents)} off` : '';
  const formula = `${formatCount(lineCount, 'invoice line')}${discountClause}`;
  return { kind: 'billed', label: 'Billed', formula, amountCents: reconciliation.billedCents };
}

function formatAllowed(reconciliation: Reconciliation, { formatCents }: FigureFormat): string {
  const { claim, billedCents, allowedCents } = reconciliation;
  const overrideCents = claim.allowedTotalOverrideCents;
  if (overrideCents !== undefined) {
    return overrideCents > allowedCents
      ? `${formatCents(overrideCents)} entered, but no more than was billed`
      : `The insurer’s total${OVERRIDE_SUFFIX}`;
  }
  if (billedCents < 0) return 'The discounts exceed the charges';
  const { notAllowedCents, pendingCents } = splitUnallowedCents(reconciliation);
  const terms = [formatCents(billedCents)];
  if (notAllowedCents > 0) terms.push(`${formatCents(notAllowedCents)} not allowed`);
  if (pendingCents > 0) terms.push(`${formatCents(pendingCents)} pending`);
  return terms.length > 1 ? terms.join(' − ') : `All of the ${formatCents(billedCents)} billed`;
}

function formatDeductible(reconciliation: Reconciliation, { formatCents }: FigureFormat): string {
  const { claim, terms, deductibleRemainingCents, deductibleAppliedCents } = reconciliation;
  if (reconciliation.isDeductibleWaived) return 'Waived for this claim';
  const suffix = claim.deductibleRemainingOverrideCents === undefined ? '' : OVERRIDE_SUFFIX;
  if (deductibleRemainingCents === 0) {
    return terms.deductibleCents === 0
      ? 'This policy has no deductible'
      : `The ${formatCents(terms.deductibleCents)} was already met${suffix}`;
  }
  const remaining = formatCents(deductibleRemainingCents);
  if (deductibleAppliedCents < deductibleRemainingCents) {
    return `${formatCents(deductibleAppliedCents)} of the ${remaining} left${suffix}`;
  }
  return terms.calculationOrder === 'rateFirst'
    ? `${remaining} was left${suffix}, taken from ${formatCents(reconciliation.amountAfterRateCents)}`
    : `${remaining} was left${suffix}`;
}

function describeLimits(reconciliation: Reconciliation, { formatCents }: FigureFormat): MathStep[] {
  const { claim, reimbursableCents, expectedCents } = reconciliation;
  const { annualLimitRemainingCents, conditionLimitRemainingCents } = reconciliation;
  const formatLimit = (amountCents: number, remainingCents: number): string =>
    amountCents > remainingCents
      ? `${formatCents(amountCents)} capped at the ${formatCents(remainingCents)} left`
      : `Within the ${formatCents(remainingCents)} left`;

  const afterAnnualLimitCents = Math.min(reimbursableCents, annualLimitRemainingCents ?? Infinity);
  const annualStep: MathStep = {
    kind: 'annualLimit',
    label: 'Annual limit',
    formula: 'This policy has no annual limit',
    amountCents: afterAnnualLimitCents,
  };
  if (annualLimitRemainingCents !== undefined) {
    const suffix = claim.annualLimitRemainingOverrideCents === undefined ? '' : OVERRIDE_SUFFIX;
    annualStep.formula = `${formatLimit(reimbursableCents, annualLimitRemainingCents)}${suffix}`;
    annualStep.overrideKind = 'annualLimit';
  }
  if (conditionLimitRemainingCents === undefined) return [annualStep];

  const formula = formatLimit(afterAnnualLimitCents, conditionLimitRemainingCents);
  return [
    annualStep,
    { kind: 'conditionLimit', label: 'Condition limit', formula, amountCents: expectedCents },
  ];
}

function formatExpected({ claim, lineTotals }: Reconciliation): string {
  return lineTotals.pendingLineCount > 0 && claim.allowedTotalOverrideCents === undefined
    ? `So far, without ${formatCount(lineTotals.pendingLineCount, 'pending line')}`
    : 'From the figures entered';
}

function formatPaid(
  { paymentCount }: Reconciliation,
  format: FigureFormat,
  events: readonly TimelineEvent[],
): string {
  if (paymentCount === 0) return 'No payment recorded';
  const countText = formatCount(paymentCount, 'payment');
  const payments = events.filter((event) => event.type === 'payment');
  const [firstPayment] = payments;
  if (firstPayment === undefined || payments.length !== paymentCount) return countText;
  return paymentCount === 1
    ? `${countText}, ${format.formatDate(toCalendarDate(new Date(firstPayment.at)))}`
    : payments.map((payment) => format.formatCents(payment.amountCents ?? 0)).join(' + ');
}

function describeDifference(reconciliation: Reconciliation, format: FigureFormat): MathStep {
  const { claim, paidCents, expectedCents, diffCents } = reconciliation;
  const isDecided = isDecidedStatus(claim.status);
  return {
    kind: 'difference',
    label: 'Difference',
    formula: isDecided
      ? `${format.formatCents(paidCents)} − ${format.formatCents(expectedCents)}`
      : 'Known once the claim is decided',
    amountCents: isDecided ? diffCents : undefined,
  };
}

/**
 * Returns every step from the bill to the difference, in the order that the claim's terms apply
 * them. With the claim's `events`, the paid step names the payments.
 */
export function describeMathSteps(
  reconciliation: Reconciliation,
  format: FigureFormat,
  events: readonly TimelineEvent[] = [],
): MathStep[] {
  const { terms, allowedCents, deductibleAppliedCents, expectedCents, paidCents } = reconciliation;
  const deductibleStep: MathStep = {
    kind: 'deductible',
    label: 'Deductible applied',
    formula: formatDeductible(reconciliation, format),
    // Subtracting from 0 avoids the negative zero of a unary minus.
    amountCents: 0 - deductibleAppliedCents,
    overrideKind: 'deductible',
  };
  const rateStep: MathStep = {
    kind: 'rate',
    label: `At the ${format.formatRate(terms.ratePct)} rate`,
    formula: formatRateStep(reconciliation, format),
    amountCents: reconciliation.amountAfterRateCents,
  };

  return [
    describeBilled(reconciliation, format),
    {
      kind: 'allowed',
      label: 'Allowed',
      formula: formatAllowed(reconciliation, format),
      amountCents: allowedCents,
      overrideKind: 'allowed',
    },
    ...(terms.calculationOrder === 'deductibleFirst'
      ? [deductibleStep, rateStep]
      : [rateStep, deductibleStep]),
    ...describeLimits(reconciliation, format),
    {
      kind: 'expected',
      label: 'Expected',
      formula: formatExpected(reconciliation),
      amountCents: expectedCents,
    },
    {
      kind: 'paid',
      label: 'Paid',
      formula: formatPaid(reconciliation, format, events),
      amountCents: paidCents,
    },
    describeDifference(reconciliation, format),
  ];
}
