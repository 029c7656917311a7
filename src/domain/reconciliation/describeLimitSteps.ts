import type { FigureFormat } from './figureFormat';
import { type MathStep, OVERRIDE_SUFFIX } from './mathStep';
import type { Reconciliation } from './reconciliation';

const NO_ANNUAL_LIMIT_STEP: MathStep = {
  kind: 'annualLimit',
  label: 'Annual limit',
  formula: 'This policy has no annual limit',
  amountCents: undefined,
};

function formatLimit(
  amountCents: number,
  remainingCents: number,
  { formatCents }: FigureFormat,
): string {
  return amountCents > remainingCents
    ? `${formatCents(amountCents)} capped at the ${formatCents(remainingCents)} left`
    : `Within the ${formatCents(remainingCents)} left`;
}

function describeAnnualLimit(
  { claim, reimbursableCents, annualLimitRemainingCents }: Reconciliation,
  format: FigureFormat,
): MathStep {
  if (annualLimitRemainingCents === undefined) return NO_ANNUAL_LIMIT_STEP;
  const suffix = claim.annualLimitRemainingOverrideCents === undefined ? '' : OVERRIDE_SUFFIX;
  return {
    kind: 'annualLimit',
    label: 'After the annual limit',
    formula: `${formatLimit(reimbursableCents, annualLimitRemainingCents, format)}${suffix}`,
    amountCents: Math.min(reimbursableCents, annualLimitRemainingCents),
    overrideKind: 'annualLimit',
  };
}

/** Returns the annual limit's step, and the condition limit's when the terms have one. */
export function describeLimitSteps(
  reconciliation: Reconciliation,
  format: FigureFormat,
): MathStep[] {
  const { reimbursableCents, conditionLimitRemainingCents, expectedCents } = reconciliation;
  const annualStep = describeAnnualLimit(reconciliation, format);
  if (conditionLimitRemainingCents === undefined) return [annualStep];

  const inputCents = annualStep.amountCents ?? reimbursableCents;
  return [
    annualStep,
    {
      kind: 'conditionLimit',
      label: 'After the condition limit',
      formula: formatLimit(inputCents, conditionLimitRemainingCents, format),
      amountCents: expectedCents,
    },
  ];
}
