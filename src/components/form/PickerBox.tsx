import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldBox } from './FieldBox';
import { FieldMessage } from './FieldMessage';

type PickerBoxProps = {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  hint?: string;
  error?: string;
  isOpen: boolean;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
  /** The picker, rendered while `isOpen`. */
  children: ReactNode;
  onPickerLayout: () => void;
  ref: Ref<View>;
};

/** A field whose value is chosen in a picker rather than typed. */
export function PickerBox({
  label,
  valueText,
  placeholder,
  icon,
  hint,
  error,
  isOpen,
  onPress,
  onClear,
  children,
  onPickerLayout,
  ref,
}: PickerBoxProps): ReactElement {
  const canClear = onClear !== undefined && valueText !== undefined;
  return (
    <View ref={ref} collapsable={false}>
      <FieldBox isActive={isOpen} hasError={error !== undefined}>
        <View style={styles.row}>
          <Touchable
            aria-label={label}
            aria-valuetext={valueText ?? placeholder}
            aria-expanded={isOpen}
            accessibilityHint={error ?? hint}
            onPress={onPress}
            style={[styles.row, styles.growing]}
          >
            <View style={styles.texts}>
              <Text variant="caption" color="secondaryText">
                {label}
              </Text>
              <Text color={valueText === undefined ? 'secondaryText' : 'text'}>
                {valueText ?? placeholder}
              </Text>
            </View>
            {!canClear && <Icon icon={icon} color="accent" />}
          </Touchable>
          {canClear && (
            <View style={styles.clearButton}>
              <IconButton
                icon={X}
                label={`Clear ${label}`}
                color="secondaryText"
                size={18}
                onPress={onClear}
              />
            </View>
          )}
        </View>
        {isOpen && <View onLayout={onPickerLayout}>{children}</View>}
      </FieldBox>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  growing: { flex: 1 },
  texts: { flex: 1, paddingVertical: 9, gap: 1 },
  clearButton: { marginRight: -SPACING.md },
});
