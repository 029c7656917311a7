import { getClaimOutcome } from '../headline/claimOutcome';
import { describeCause } from '../reconciliation/causes/describeCause';
import { describeNoMatch } from '../reconciliation/causes/describeNoMatch';
import type { DifferenceCause } from '../reconciliation/causes/differenceCause';
import { describeEstimates } from '../reconciliation/describeEstimates';
import { describeMathSteps } from '../reconciliation/describeMathSteps';
import type { FigureFormat } from '../reconciliation/figureFormat';
import { formatPayoutFormula } from '../reconciliation/formatPayoutFormula';
import type { MathStep } from '../reconciliation/mathStep';
import type { Reconciliation } from '../reconciliation/reconciliation';

type CallAmount = { label: string; amountCents: number };
type CallFormula = { label: string; formula: string };

const LISTED_STEP_KINDS: MathStep['kind'][] = ['billed', 'allowed', 'expected', 'paid'];

/** The difference has its direction in words instead of a sign, because it is read aloud. */
export function listCallAmounts(
  reconciliation: Reconciliation,
  format: FigureFormat,
): CallAmount[] {
  const amounts = describeMathSteps(reconciliation, format).flatMap(
    ({ kind, label, amountCents }) =>
      LISTED_STEP_KINDS.includes(kind) && amountCents !== undefined ? { label, amountCents } : [],
  );
  const outcome = getClaimOutcome(reconciliation);
  if (outcome !== 'underpaid' && outcome !== 'overpaid') return amounts;
  const label = outcome === 'underpaid' ? 'Less than expected' : 'More than expected';
  return [...amounts, { label, amountCents: Math.abs(reconciliation.diffCents) }];
}

function listDifferenceFormulas(
  reconciliation: Reconciliation,
  causes: readonly DifferenceCause[],
  format: FigureFormat,
): CallFormula[] {
  if (!reconciliation.isFlagged) return [];
  if (causes.length === 0) {
    return describeNoMatch(reconciliation, format).figures.map(({ label, formula }) => ({
      label: `${label} would give the payment`,
      formula,
    }));
  }
  return causes.map((cause) => {
    const { title, formula } = describeCause(cause, reconciliation, format);
    return { label: cause.isTentative ? `${title}, perhaps by coincidence` : title, formula };
  });
}

/** Returns the claim's own formula once something is allowed, then each alternative to it. */
export function listCallFormulas(
  reconciliation: Reconciliation,
  causes: readonly DifferenceCause[],
  format: FigureFormat,
): CallFormula[] {
  const ownFormula = {
    label: 'Expected, from your entries',
    formula: formatPayoutFormula(reconciliation, format),
  };
  return [
    ...(reconciliation.allowedCents > 0 ? [ownFormula] : []),
    ...listDifferenceFormulas(reconciliation, causes, format),
    ...describeEstimates(reconciliation, format).map(({ title, formula }) => ({
      label: title,
      formula,
    })),
  ];
}
