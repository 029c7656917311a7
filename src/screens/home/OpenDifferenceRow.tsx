import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { Icon } from '../../components/Icon';
import { MoneyText } from '../../components/MoneyText';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/format/formatCount';
import { useNavigation } from '../../navigation/useNavigation';
import type { OpenDifferenceTotal } from '../../state/home/petSummariesAtom';
import { RADIUS, SPACING } from '../../theme/metrics';
import { TONE_COLORS } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';

type OpenDifferenceRowProps = { petId: string; total: OpenDifferenceTotal };

/** Opens the Math tab of a single flagged claim, or the pet's list of flagged claims. */
export function OpenDifferenceRow({ petId, total }: OpenDifferenceRowProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  const navigation = useNavigation();
  const { claimIds, diffCents, currency, hasUnderpayment } = total;
  const { foreground, fill } = TONE_COLORS[hasUnderpayment ? 'danger' : 'neutral'];
  const onlyClaimId = claimIds.length === 1 ? claimIds[0] : undefined;

  function openDifferences(): void {
    if (onlyClaimId === undefined)
      navigation.openRoute({ name: 'petDetail', petId, initialFilter: 'difference' });
    else navigation.openRoute({ name: 'claimDetail', claimId: onlyClaimId, initialTab: 'math' });
  }

  return (
    <Touchable onPress={openDifferences} style={[styles.row, { backgroundColor: colors[fill] }]}>
      {!isStacked && (
        <Icon icon={hasUnderpayment ? TriangleAlert : Info} color={foreground} size={17} />
      )}
      <View style={styles.content}>
        <SplitRow
          trailing={
            <MoneyText
              variant="secondaryStrong"
              color={foreground}
              amountCents={diffCents}
              currency={currency}
              hasPlusSign
            />
          }
        >
          <Text variant="secondaryStrong" color={foreground}>
            {formatCount(claimIds.length, 'open difference', 'open differences, net')}
          </Text>
        </SplitRow>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  content: { flex: 1 },
});
