import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => unknown;
  icon?: LucideIcon;
  /** Set for one of several choices; omit for a suggestion. */
  isSelected?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'background' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon icon={icon} color={isSelected ? foreground : 'accent'} size={16} />}
        <Text variant="secondary" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: 3 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontWeight: '500' },
});
