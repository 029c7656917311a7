import { useAtomValue } from 'jotai/react';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClaimStatusBadge } from '../../components/ClaimStatusBadge';
import { useFormatter } from '../../components/hooks/useFormatter';
import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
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
  const isStacked = useIsStackedLayout();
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
      <View style={styles.titleRow}>
        <Text
          variant="bodyMedium"
          numberOfLines={3}
          style={isStacked ? styles.stackedTitle : styles.title}
        >
          {getClaimTitle(claim)}
        </Text>
        <View style={styles.amount}>
          <MoneyText amountCents={reconciliation.billedCents} currency={currency} />
          <Text variant="caption" color="secondaryText">
            billed
          </Text>
        </View>
      </View>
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
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: SPACING.md,
  },
  // A long amount wraps below the title instead of narrowing it further.
  title: { flex: 1, minWidth: 110 },
  stackedTitle: { width: '100%' },
  amount: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
