import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClaimStatusBadge } from '../../components/ClaimStatusBadge';
import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { MoneyText } from '../../components/MoneyText';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getClaimTitle } from '../../domain/format/labels';
import { useNavigation } from '../../navigation/useNavigation';
import type { ClaimBundle } from '../../state/records/reconciliationAtoms';
import { SPACING } from '../../theme/metrics';

type ClaimListRowProps = {
  bundle: ClaimBundle;
  /** The text beside the status. */
  details: ReactElement;
  /** An optional last line. */
  children?: ReactNode;
};

/** A row that opens its claim, with the claim's title, billed total and status. */
export function ClaimListRow({ bundle, details, children }: ClaimListRowProps): ReactElement {
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  const { claim, policy, reconciliation } = bundle;
  return (
    <Touchable
      onPress={() => navigation.openRoute({ name: 'claimDetail', claimId: claim.id })}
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
          <MoneyText amountCents={reconciliation.billedCents} currency={policy.currency} />
          <Text variant="caption" color="secondaryText">
            billed
          </Text>
        </View>
      </View>
      <SplitRow trailing={<ClaimStatusBadge status={claim.status} />}>{details}</SplitRow>
      {children}
    </Touchable>
  );
}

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
