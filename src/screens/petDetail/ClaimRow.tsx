import { useAtomValue } from 'jotai/react';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClaimStatusBadge } from '../../components/ClaimStatusBadge';
import { useFormatter } from '../../components/hooks/useFormatter';
import { MoneyText } from '../../components/MoneyText';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getClaimTitle } from '../../domain/format/labels';
import { getClaimSummary } from '../../domain/headline/getClaimSummary';
import { useNavigation } from '../../navigation/useNavigation';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { todayAtom } from '../../state/today/todayAtom';
import { SPACING } from '../../theme/metrics';

export const ClaimRow = memo(function ClaimRow({
  claimId,
}: {
  claimId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useAtomValue(todayAtom);
  const bundle = useAtomValue(claimBundleAtom(claimId));
  if (bundle === undefined) return null;

  const { claim, reconciliation, policy, hasOpenDifference } = bundle;
  const { currency } = policy;
  const { text, tone } = getClaimSummary({
    reconciliation,
    hasOpenDifference,
    currency,
    formatter,
    today,
  });
  const needsAttention = tone === 'danger' || tone === 'appeal';

  return (
    <Touchable
      onPress={() => navigation.openRoute({ name: 'claimDetail', claimId })}
      style={styles.row}
    >
      <SplitRow
        trailing={
          <View style={styles.amount}>
            <MoneyText amountCents={reconciliation.billedCents} currency={currency} />
            <Text variant="caption" color="secondaryText">
              billed
            </Text>
          </View>
        }
        alignItems="flex-start"
      >
        <Text variant="bodyMedium" numberOfLines={3}>
          {getClaimTitle(claim)}
        </Text>
      </SplitRow>
      <SplitRow trailing={<ClaimStatusBadge status={claim.status} />}>
        <Text variant="secondary" color="secondaryText">
          {`${formatter.formatShortDate(claim.treatmentDate, today)} · `}
          <Text
            variant={needsAttention ? 'secondaryStrong' : 'secondary'}
            color={needsAttention ? tone : 'secondaryText'}
          >
            {text}
          </Text>
        </Text>
      </SplitRow>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, gap: 2 },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
});
