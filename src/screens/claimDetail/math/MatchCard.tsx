import CircleCheck from 'lucide-react-native/icons/circle-check';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';

import { getClaimOutcome } from '../../../domain/headline/claimOutcome';
import { formatPayoutFormula } from '../../../domain/reconciliation/formatPayoutFormula';
import { FormulaBox } from '../../common/FormulaBox';
import { useFigureFormat } from '../../common/useFigureFormat';
import type { FigureProps } from './figureProps';
import { InsightCard } from './InsightCard';

/** The success state. It renders nothing for a claim that is undecided, denied or disputed. */
export function MatchCard({ reconciliation, currency }: FigureProps): ReactElement | null {
  const format = useFigureFormat(currency);
  const outcome = getClaimOutcome(reconciliation);
  const formulaBox = <FormulaBox formula={formatPayoutFormula(reconciliation, format)} />;

  if (outcome === 'matched') {
    return (
      <InsightCard
        icon={CircleCheck}
        tone="accent"
        title="The payment matches your figures"
        subtitle="There is no difference."
      >
        {formulaBox}
      </InsightCard>
    );
  }
  if (outcome !== 'appliedToDeductible') return null;

  const { deductibleRemainingCents, deductibleAppliedCents } = reconciliation;
  const remainingCents = deductibleRemainingCents - deductibleAppliedCents;
  const subtitle =
    remainingCents > 0
      ? `${format.formatCents(remainingCents)} of it is left after this claim.`
      : 'It is now met.';
  return (
    <InsightCard
      icon={Equal}
      tone="info"
      title={`${format.formatCents(deductibleAppliedCents)} went toward your deductible`}
      subtitle={subtitle}
    >
      {formulaBox}
    </InsightCard>
  );
}
