import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { useIsStackedLayout } from './hooks/useIsStackedLayout';
import { SelectionMark } from './SelectionMark';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ToggleRowProps = {
  role: 'switch' | 'checkbox' | 'radio';
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
  trailing?: ReactNode;
};

const SWITCH_THUMB_COLOR = '#FFFFFF';

/** A row that is one switch, checkbox or radio button as a whole. */
export function ToggleRow({
  role,
  label,
  description,
  isChecked,
  onChange,
  trailing,
}: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  const descriptionText = description ? (
    <Text variant="secondary" color="secondaryText">
      {description}
    </Text>
  ) : null;
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View style={styles.row}>
        {role !== 'switch' && <SelectionMark isSelected={isChecked} shape={role} />}
        <View style={styles.content}>
          <SplitRow trailing={trailing}>
            <Text variant="bodyMedium">{label}</Text>
            {!isStacked && descriptionText}
          </SplitRow>
        </View>
        {role === 'switch' && (
          <View aria-hidden style={styles.switch}>
            <Switch
              value={isChecked}
              ios_backgroundColor={colors.controlOutline}
              thumbColor={SWITCH_THUMB_COLOR}
              trackColor={{ true: colors.accent, false: colors.controlOutline }}
            />
          </View>
        )}
      </View>
      {isStacked && descriptionText}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  target: { gap: 2, paddingVertical: 14 },
  content: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
