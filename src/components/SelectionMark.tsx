import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/useTheme';

type SelectionMarkProps = { isSelected: boolean; shape?: 'checkbox' | 'radio' };

/** The drawn state of a checkbox or radio button. The enclosing control carries the role. */
export function SelectionMark({
  isSelected,
  shape = 'checkbox',
}: SelectionMarkProps): ReactElement {
  const { colors } = useTheme();
  const markColors = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.controlOutline };
  return (
    <View
      aria-hidden
      style={[styles.mark, { borderRadius: shape === 'radio' ? 12 : 8 }, markColors]}
    >
      {isSelected && shape === 'checkbox' && (
        <Check color={colors.onAccent} size={16} strokeWidth={3} />
      )}
      {isSelected && shape === 'radio' && (
        <View style={[styles.dot, { backgroundColor: colors.onAccent }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 24, height: 24, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
