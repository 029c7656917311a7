import { useAtomValue } from 'jotai/react';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RouteParameters } from '../../navigation/routes';
import { discrepancyHistoryAtom } from '../../state/discrepancies/discrepancyHistoryAtom';
import { isProAtom } from '../../state/entitlement/entitlementAtom';
import { SPACING } from '../../theme/metrics';
import { ProLockedState, UnlockProButton } from '../common/ProLockedState';
import { DiscrepancyCard } from './DiscrepancyCard';

const BENEFITS = [
  'A dated entry each time the expected and paid amounts differ',
  'The old and new amounts side by side',
  'Mark a difference resolved, with a note on how it ended',
];

export function DiscrepancyHistoryScreen({
  petId,
  claimId,
}: RouteParameters['discrepancyHistory']): ReactElement {
  const isPro = useAtomValue(isProAtom);
  const allEntries = useAtomValue(discrepancyHistoryAtom);

  if (!isPro) {
    return (
      <Screen footer={<UnlockProButton proFeature="discrepancyHistory" />}>
        <ProLockedState
          icon={History}
          title="Keep every difference on record"
          message="Each claim always shows its current difference. Pro also keeps how it changed."
          benefits={BENEFITS}
        />
      </Screen>
    );
  }

  const entries = allEntries.filter(
    ({ pet, claim }) =>
      (petId === undefined || pet.id === petId) && (claimId === undefined || claim.id === claimId),
  );
  if (entries.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={CircleCheck}
          title="No differences so far"
          message="When a payment differs from what you expected, it is recorded here."
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      itemLayout="separate"
      items={entries}
      getItemKey={({ row }) => row.id}
      renderItem={(entry) => <DiscrepancyCard entry={entry} hasClaimLink={claimId === undefined} />}
      header={
        <Text variant="secondary" color="secondaryText" style={styles.introduction}>
          Each time the expected and paid amounts differed, with open differences first.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ introduction: { padding: SPACING.xs } });
