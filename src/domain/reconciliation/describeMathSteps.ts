import { formatCount } from '../format/formatCount';
import { getClaimOutcome } from '../headline/claimOutcome';
import type { TimelineEvent } from '../records/timelineEvent';
import { getEventDate } from '../timeline/describeEvent';
import { describeLimitSteps } from './describeLimitSteps';
import { estimatePendingCovered } from './estimates';
import type { FigureFormat } from './figureFormat';
import { formatRateStep } from './formatPayoutFormula';
import { splitUnallowedCents } from './getBillBreakdown';
import { type MathStep, OVERRIDE_SUFFIX } from './mathStep';
import type { Reconciliation } from './reconciliation';

function describeBilled(reconciliation: Reconciliation, { formatCents }: FigureFormat): MathStep {
  const { lineCount, chargeCents, discountCents } = reconciliation.lineTotals;
  const discountClause =
    discountCents > 0 ? `: ${formatCents(chargeCents)} − ${formatCents(discountCents)} off` : '';
  const formula = `${formatCount(lineCount, 'invoice line')}${discountClause}`;
  return { kind: 'billed', label: 'Billed', formula, amountCents: reconciliation.billedCents };
}

function formatAllowed(reconciliation: Reconciliation, { formatCents }: FigureFormat): string {
  const { claim, lineTotals, billedCents, allowedCents } = reconciliation;
  const overrideCents = claim.allowedTotalOverrideCents;
  if (overrideCents !== undefined) {
    return overrideCents > allowedCents
      ? `${formatCents(overrideCents)} entered, but no more than was billed`
      : `The insurer’s total${OVERRIDE_SUFFIX}`;
  }
  if (billedCents < 0) return 'The discounts exceed the charges';
  if (allowedCents === billedCents) return `All of the ${formatCents(billedCents)} billed`;
  // The parts that are not allowed share a discount, so their amounts would match no line.
  if (lineTotals.discountCents > 0 && allowedCents > 0) {
    const { allowedChargeCents } = lineTotals;
    const discount = formatCents(allowedChargeCents - allowedCents);
    return `${formatCents(allowedChargeCents)} of the charges − ${discount} of the discount`;
  }
  const { notAllowedCents, pendingCents } = splitUnallowedCents(reconciliation);
  const operands = [formatCents(billedCents)];
  if (notAllowedCents > 0) operands.push(`${formatCents(notAllowedCents)} not allowed`);
  if (pendingCents > 0) operands.push(`${formatCents(pendingCents)} pending`);
  return operands.join(' − ');
}

function formatDeductibleRemainder(
  { claim, terms, deductibleRemainingCents }: Reconciliation,
  { formatCents }: FigureFormat,
): string {
  const suffix = claim.deductibleRemainingOverrideCents === undefined ? '' : OVERRIDE_SUFFIX;
  const remaining = formatCents(deductibleRemainingCents);
  if (deductibleRemainingCents >= terms.deductibleCents) return `${remaining} was left${suffix}`;
  const part = deductibleRemainingCents === 0 ? 'None' : remaining;
  return `${part} of the ${formatCents(terms.deductibleCents)} was left${suffix}`;
}

function formatDeductible(reconciliation: Reconciliation, format: FigureFormat): string {
  const { terms, deductibleRemainingCents, deductibleAppliedCents } = reconciliation;
  if (reconciliation.isDeductibleWaived) return 'Waived for this claim';
  if (terms.deductibleCents === 0 && deductibleRemainingCents === 0) {
    return 'This policy has no deductible';
  }
  const remainder = formatDeductibleRemainder(reconciliation, format);
  if (deductibleAppliedCents === 0) return remainder;

  const isRateFirst = terms.calculationOrder === 'rateFirst';
  if (deductibleAppliedCents < deductibleRemainingCents) {
    const applied = format.formatCents(deductibleAppliedCents);
    return `${remainder}, more than the ${applied} ${isRateFirst ? 'after the rate' : 'allowed'}`;
  }
  return isRateFirst
    ? `${remainder}, taken from ${format.formatCents(reconciliation.amountAfterRateCents)}`
    : remainder;
}

function describeExpected(reconciliation: Reconciliation): MathStep {
  const pendingLineCount = estimatePendingCovered(reconciliation)?.lineCount;
  const wording =
    pendingLineCount === undefined
      ? { label: 'Expected', formula: 'From the figures entered' }
      : {
          label: 'Expected so far',
          formula: `Without ${formatCount(pendingLineCount, 'pending line')}`,
        };
  return { kind: 'expected', ...wording, amountCents: reconciliation.expectedCents };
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
    ? `${countText}, ${format.formatDate(getEventDate(firstPayment))}`
    : payments.map((payment) => format.formatCents(payment.amountCents ?? 0)).join(' + ');
}

function describeDifference(
  reconciliation: Reconciliation,
  { formatCents }: FigureFormat,
): MathStep {
  const { paidCents, expectedCents, diffCents } = reconciliation;
  const step = { kind: 'difference', label: 'Difference' } as const;
  const outcome = getClaimOutcome(reconciliation);
  if (outcome === 'undecided' || outcome === 'paidBeforeLines') {
    const subject = outcome === 'undecided' ? 'the claim is' : 'the lines are';
    return { ...step, formula: `Known once ${subject} decided`, amountCents: undefined };
  }
  const formula = `${formatCents(paidCents)} − ${formatCents(expectedCents)}`;
  return { ...step, formula, amountCents: diffCents };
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
  const { terms, allowedCents, deductibleAppliedCents, paidCents } = reconciliation;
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
    ...describeLimitSteps(reconciliation, format),
    describeExpected(reconciliation),
    {
      kind: 'paid',
      label: 'Paid',
      formula: formatPaid(reconciliation, format, events),
      amountCents: paidCents,
    },
    describeDifference(reconciliation, format),
  ];
}
