import { type Estimate, estimateDisputedCovered, estimatePendingCovered } from './estimates';
import type { FigureFormat } from './figureFormat';
import { formatPayoutFormula } from './formatPayoutFormula';
import type { Reconciliation } from './reconciliation';

export type EstimateDescription = {
  kind: 'pending' | 'disputed';
  title: string;
  formula: string;
  summary: string;
};

function formatSummary(estimate: Estimate, { formatCents }: FigureFormat): string {
  if (estimate.additionalCents > 0) {
    return `${formatCents(estimate.additionalCents)} more than expected now`;
  }
  if (estimate.expectedCents < estimate.reimbursableCents) {
    return 'No more than expected now, because the limit is reached';
  }
  return estimate.expectedCents === 0 && estimate.deductibleAppliedCents > 0
    ? 'No more than expected now, because it goes toward the deductible'
    : 'No more than expected now';
}

/** Describes the claim with its pending lines covered, and with its disputed lines covered. */
export function describeEstimates(
  reconciliation: Reconciliation,
  format: FigureFormat,
): EstimateDescription[] {
  const descriptions: EstimateDescription[] = [];
  const addDescription = (
    kind: EstimateDescription['kind'],
    estimate: Estimate | undefined,
    singularTitle: string,
    pluralTitle: string,
  ): void => {
    if (estimate === undefined) return;
    descriptions.push({
      kind,
      title: estimate.lineCount === 1 ? singularTitle : pluralTitle,
      formula: formatPayoutFormula(estimate, format),
      summary: formatSummary(estimate, format),
    });
  };

  addDescription(
    'pending',
    estimatePendingCovered(reconciliation),
    'If the pending line is covered',
    'If the pending lines are covered',
  );
  addDescription(
    'disputed',
    estimateDisputedCovered(reconciliation),
    'If the questioned line were covered',
    'If the questioned lines were covered',
  );
  return descriptions;
}
