import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../../components/CardList';
import { CLAIM_STATUS_STYLES, ClaimStatusBadge } from '../../components/ClaimStatusBadge';
import { ListRow } from '../../components/ListRow';
import { SheetContent } from '../../components/SheetContent';
import { Text } from '../../components/Text';
import { WrapRow } from '../../components/WrapRow';
import { CLAIM_STATUS_LABELS } from '../../domain/format/labels';
import type { ClaimStatus } from '../../domain/records/claim';
import { getNextStatuses } from '../../domain/status/statusTransitions';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { changeClaimStatus } from '../../state/status/changeClaimStatus';
import { SPACING } from '../../theme/metrics';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { StatusUndoButton } from './StatusUndoButton';

const STATUS_DESCRIPTIONS: Record<ClaimStatus, string> = {
  draft: 'You haven’t sent it yet',
  submitted: 'You sent it to the insurer',
  pending: 'The insurer is reviewing it',
  paid: 'The insurer settled it, even at zero',
  denied: 'The insurer turned it down',
  appealed: 'You asked for another review',
};

function needsForm(status: ClaimStatus, nextStatus: ClaimStatus): boolean {
  return status !== 'submitted' || nextStatus !== 'pending';
}

export function StatusPickerScreen({
  claimId,
}: RouteParameters['statusPicker']): ReactElement | null {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const bundle = useAtomValue(claimBundleAtom(claimId));
  if (bundle === undefined) return null;
  const { status } = bundle.claim;

  function selectStatus(nextStatus: ClaimStatus): void {
    if (needsForm(status, nextStatus))
      return navigation.replaceRoute({ name: 'statusChange', claimId, nextStatus });
    const result = changeClaimStatus(context, claimId, { nextStatus });
    if (!result.ok) return feedback.reportFailure(result);
    feedback.reportSuccess('Marked as pending');
    navigation.closeRoute();
  }

  return (
    <SheetContent>
      <View accessible style={styles.currentStatus}>
        <WrapRow>
          <Text variant="secondary" color="secondaryText">
            Change from
          </Text>
          <ClaimStatusBadge status={status} />
          <Text variant="secondary" color="secondaryText">
            to
          </Text>
        </WrapRow>
      </View>
      <CardList>
        {getNextStatuses(status).map((nextStatus) => (
          <ListRow
            key={nextStatus}
            {...CLAIM_STATUS_STYLES[nextStatus]}
            title={CLAIM_STATUS_LABELS[nextStatus]}
            subtitle={STATUS_DESCRIPTIONS[nextStatus]}
            hasChevron={needsForm(status, nextStatus)}
            onPress={() => selectStatus(nextStatus)}
          />
        ))}
      </CardList>
      <StatusUndoButton bundle={bundle} />
    </SheetContent>
  );
}

const styles = StyleSheet.create({ currentStatus: { paddingHorizontal: SPACING.xs } });
