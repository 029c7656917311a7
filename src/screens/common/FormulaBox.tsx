import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

/** One equation, set apart inside a card. */
export function FormulaBox({ label, formula }: { label?: string; formula: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.box, { backgroundColor: colors.muted }]}>
      {label ? (
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      ) : null}
      <Text variant="secondaryStrong">{formula}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADIUS.tile },
});
