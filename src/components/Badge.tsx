import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export type BadgeProps = { icon: LucideIcon; label: string; tone: Tone; trailingIcon?: LucideIcon };

export function Badge({ icon, label, tone, trailingIcon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} color={foreground} size={14} />
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={14} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
