import { useAtomValue } from 'jotai/react';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../../components/CardList';
import { useFormatter } from '../../components/hooks/useFormatter';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeRenewal } from '../../domain/format/describeRenewal';
import { describeTerms } from '../../domain/format/describeTerms';
import type { Policy } from '../../domain/records/policy';
import { useNavigation } from '../../navigation/useNavigation';
import { todayAtom } from '../../state/today/todayAtom';
import { SPACING } from '../../theme/metrics';

export function PolicyCard({ policy }: { policy: Policy }): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useAtomValue(todayAtom);
  return (
    <CardList>
      <ListRow
        icon={ShieldCheck}
        title={policy.insurer}
        subtitle={describeTerms(policy, today, formatter)}
        onPress={() =>
          navigation.openRoute({ name: 'policyEditor', petId: policy.petId, policyId: policy.id })
        }
      />
      <Touchable
        onPress={() => navigation.openRoute({ name: 'policyYear', policyId: policy.id })}
        style={styles.yearRow}
      >
        <SplitRow
          trailing={
            <Text variant="secondary" color="secondaryText">
              {describeRenewal(policy, today, formatter)}
            </Text>
          }
        >
          <View style={styles.yearLabel}>
            <Icon icon={ChartColumn} color="accent" size={18} />
            <Text variant="bodyStrong" color="accent">
              Policy year
            </Text>
          </View>
        </SplitRow>
      </Touchable>
    </CardList>
  );
}

const styles = StyleSheet.create({
  yearRow: { paddingVertical: SPACING.md },
  yearLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
