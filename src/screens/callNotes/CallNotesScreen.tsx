import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';

import { ListScreen } from '../../components/ListScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { FIGURES_DISCLAIMER } from '../../domain/format/disclaimers';
import { isDisputedLine } from '../../domain/reconciliation/lineTotals';
import type { RouteParameters } from '../../navigation/routes';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { useExplanation } from '../common/useExplanation';
import { CallActions } from './CallActions';
import { CallFigures } from './CallFigures';
import { CallIdentifiers } from './CallIdentifiers';
import { CallQuestions } from './CallQuestions';
import { DisputedLineRow } from './DisputedLineRow';
import { LastContact } from './LastContact';

export function CallNotesScreen({ claimId }: RouteParameters['callNotes']): ReactElement | null {
  const bundle = useAtomValue(claimBundleAtom(claimId));
  const explanation = useExplanation(claimId);
  if (bundle === undefined || explanation === undefined) return null;

  const { policy, lines, events } = bundle;
  const { reconciliation, causes } = explanation;
  const { currency } = policy;
  const disputedLines = lines.filter(isDisputedLine);
  return (
    <ListScreen
      header={
        <>
          <CallIdentifiers bundle={bundle} />
          <CallQuestions
            reconciliation={reconciliation}
            causes={causes}
            disputedLines={disputedLines}
            currency={currency}
          />
          {lines.length > 0 && (
            <CallFigures reconciliation={reconciliation} causes={causes} currency={currency} />
          )}
          {disputedLines.length > 0 && <SectionHeader title="Lines you question" />}
        </>
      }
      items={disputedLines}
      getItemKey={(line) => line.id}
      renderItem={(line) => <DisputedLineRow line={line} currency={currency} />}
      afterItems={
        <>
          <LastContact events={events} />
          <Text variant="caption" color="secondaryText" align="center">
            {FIGURES_DISCLAIMER}
          </Text>
        </>
      }
      footer={<CallActions claimId={claimId} policy={policy} />}
    />
  );
}
