import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import { parsePickerText } from './parsePickerText';

/** An input named "<label> picker" that takes `YYYY-MM-DD` or `HH:mm`. */
export function FakeDateTimePicker({
  mode,
  label,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  function pickValue(text: string): void {
    onChange(parsePickerText(text, mode, value));
    onClose();
  }
  return <TextInput aria-label={`${label} picker`} onChangeText={pickValue} />;
}
