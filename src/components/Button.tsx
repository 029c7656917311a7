import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { useIsNarrowLayout } from './hooks/useIsNarrowLayout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain' | 'plainDestructive';

type ButtonProps = {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** For a button inside a card or a header. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
};

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; fill?: ColorName }> = {
  primary: { foreground: 'onAccent', fill: 'accent' },
  secondary: { foreground: 'accent', fill: 'accentFill' },
  destructive: { foreground: 'danger', fill: 'dangerFill' },
  plain: { foreground: 'accent' },
  plainDestructive: { foreground: 'danger' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const { foreground, fill } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        fill && !isCompact && styles.fullHeight,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isLoading && !isNarrow && icon && (
        <Icon icon={icon} color={foreground} size={isCompact ? 17 : 20} />
      )}
      <Text
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  filled: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  fullHeight: { minHeight: BUTTON_HEIGHT },
  label: { flexShrink: 1 },
});
