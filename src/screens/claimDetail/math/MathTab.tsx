import { useAtomValue } from 'jotai/react';
import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useFormatter } from '../../../components/hooks/useFormatter';
import { getClaimOutcome } from '../../../domain/headline/claimOutcome';
import { useNavigation } from '../../../navigation/useNavigation';
import { claimBundleAtom } from '../../../state/records/reconciliationAtoms';
import { ClaimTabLayout } from '../ClaimTabLayout';
import { BillBreakdownCard } from './BillBreakdownCard';
import { DifferenceExplanation } from './DifferenceExplanation';
import { EarlierClaimList } from './EarlierClaimList';
import { EstimateCards } from './EstimateCards';
import { MatchCard } from './MatchCard';
import { MathStepList } from './MathStepList';
import { PinnedDisclaimer } from './PinnedDisclaimer';

export function MathTab({ claimId }: { claimId: string }): ReactElement | null {
  const bundle = useAtomValue(claimBundleAtom(claimId));
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  if (bundle === undefined) return null;

  const { reconciliation, policy, lines, events } = bundle;
  const figures = { reconciliation, currency: policy.currency };

  if (lines.length === 0) {
    const payment =
      reconciliation.paidCents > 0
        ? `${formatMoney(reconciliation.paidCents, policy.currency)} payment`
        : 'payment';
    return (
      <ClaimTabLayout footer={<PinnedDisclaimer />}>
        <EmptyState
          icon={Calculator}
          title="Nothing to calculate yet"
          message={`Add the invoice lines to see every step from the bill to the ${payment}.`}
        >
          <Button
            label="Add line"
            icon={Plus}
            onPress={() => navigation.openRoute({ name: 'lineEditor', claimId })}
          />
        </EmptyState>
      </ClaimTabLayout>
    );
  }

  return (
    <ClaimTabLayout footer={<PinnedDisclaimer />}>
      {getClaimOutcome(reconciliation) !== 'paidBeforeLines' && <BillBreakdownCard {...figures} />}
      {reconciliation.isFlagged ? (
        <DifferenceExplanation claimId={claimId} currency={policy.currency} />
      ) : (
        <MatchCard {...figures} />
      )}
      {!reconciliation.isFlagged && <EstimateCards {...figures} />}
      <MathStepList {...figures} events={events} />
      {reconciliation.isFlagged && <EstimateCards {...figures} />}
      <EarlierClaimList {...figures} />
    </ClaimTabLayout>
  );
}
