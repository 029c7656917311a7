import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { useTheme } from '../../theme/useTheme';

function InlinePicker({ mode, label, value, onChange }: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      accessibilityLabel={label}
      accentColor={colors.accent}
      style={styles.inlinePicker}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

// The library's Android component opens the dialog again whenever a callback's identity changes.
function DialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps): null {
  const closeDialog = useEffectEvent((date?: Date) => {
    if (date !== undefined) onChange(date);
    onClose();
  });
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const NativeDateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
