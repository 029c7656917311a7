import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
});
