import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';

import { CardList } from '../../../components/CardList';
import { ClaimStatusBadge } from '../../../components/ClaimStatusBadge';
import { ListRow } from '../../../components/ListRow';
import { MoneyText } from '../../../components/MoneyText';
import { SectionHeader } from '../../../components/SectionHeader';
import { joinDetails } from '../../../domain/format/joinDetails';
import { getClaimTitle } from '../../../domain/format/labels';
import { useNavigation } from '../../../navigation/useNavigation';
import { earlierDeductibleUsesAtom } from '../../../state/reconciliation/explanationAtoms';
import { useFigureFormat } from '../../common/useFigureFormat';
import type { FigureProps } from './figureProps';

/** The earlier claims that determine how much of the deductible was left. */
export function EarlierClaimList({ reconciliation, currency }: FigureProps): ReactElement | null {
  const earlierUses = useAtomValue(earlierDeductibleUsesAtom(reconciliation.claim.id));
  const { formatCents, formatDate } = useFigureFormat(currency);
  const navigation = useNavigation();
  if (earlierUses.length === 0) return null;

  return (
    <>
      <SectionHeader title="Deductible used earlier" />
      <CardList>
        {earlierUses.map(({ claim, deductibleAppliedCents }) => {
          const overrideCents = claim.deductibleRemainingOverrideCents;
          const overrideText =
            overrideCents === undefined
              ? undefined
              : `Adjusted: ${formatCents(overrideCents)} was left`;
          return (
            <ListRow
              key={claim.id}
              title={getClaimTitle(claim)}
              subtitle={joinDetails(formatDate(claim.treatmentDate), overrideText)}
              trailing={
                <>
                  <MoneyText amountCents={deductibleAppliedCents} currency={currency} />
                  {claim.status === 'draft' && <ClaimStatusBadge status="draft" />}
                </>
              }
              onPress={() =>
                navigation.openRoute({ name: 'claimDetail', claimId: claim.id, initialTab: 'math' })
              }
            />
          );
        })}
      </CardList>
    </>
  );
}
