import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

type FieldBoxProps = { children: ReactNode; isActive?: boolean; hasError?: boolean };

const FIELD_PADDING = 14;

/** The outlined surface of a field. */
export function FieldBox({ children, isActive, hasError }: FieldBoxProps): ReactElement {
  const { colors } = useTheme();
  const restingColor = isActive ? colors.accent : colors.border;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : restingColor },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.field, borderWidth: 1.5, paddingHorizontal: FIELD_PADDING },
});
