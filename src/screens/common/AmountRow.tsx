import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoneyText } from '../../components/MoneyText';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

type AmountRowProps = {
  label: string;
  amountCents: number;
  currency: string;
  /** Adds the square of a chart's legend. */
  markerColor?: ColorName;
};

/** A compact label and amount. The amount moves under a label that leaves it no room. */
export function AmountRow({
  label,
  amountCents,
  currency,
  markerColor,
}: AmountRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.row}>
      <View style={styles.labelGroup}>
        {markerColor && <View style={[styles.marker, { backgroundColor: colors[markerColor] }]} />}
        <Text variant="secondary" color="secondaryText" style={styles.label}>
          {label}
        </Text>
      </View>
      <View style={styles.amount}>
        <MoneyText variant="secondaryStrong" amountCents={amountCents} currency={currency} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  labelGroup: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, flexShrink: 1 },
  marker: { width: 10, height: 10, borderRadius: 3 },
  label: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
});
