import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, Platform } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { PickerBox } from './PickerBox';
import { type FieldProps, useField } from './useField';

type DateTimeBoxProps<Values extends FieldValues, Output> = FieldProps<Values, Output, string> & {
  mode: 'date' | 'time';
  placeholder: string;
  isClearable?: boolean;
  /** The picker's initial value already applies while the field is empty. */
  hasFallback?: boolean;
  formatValue: (value: string) => string;
  /** Receives an empty string while the field has no value. */
  toPickerDate: (value: string) => Date;
  fromPickerDate: (date: Date) => string;
};

/** The shared body of `DateField` and `TimeField`. */
export function DateTimeBox<Values extends FieldValues, Output>(
  props: DateTimeBoxProps<Values, Output>,
): ReactElement {
  const { label, hint, mode, placeholder, isClearable, formatValue, toPickerDate, fromPickerDate } =
    props;
  const { DateTimePicker } = useServices();
  const { value, setValue, error, fieldRef, revealField } = useField<Values, Output, string>(props);
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
    // The iOS picker reports no tap on its initial value, so an empty field takes that value at once.
    if (Platform.OS === 'ios' && !isOpen && value === '' && !props.hasFallback) {
      setValue(fromPickerDate(toPickerDate(value)));
    }
  }

  function clearValue(): void {
    setValue('');
    setIsOpen(false);
  }

  return (
    <PickerBox
      ref={fieldRef}
      label={label}
      valueText={value === '' ? undefined : formatValue(value)}
      placeholder={placeholder}
      icon={mode === 'date' ? Calendar : Clock}
      hint={hint}
      error={error}
      isOpen={isOpen}
      onPress={togglePicker}
      onClear={isClearable ? clearValue : undefined}
      onPickerLayout={revealField}
    >
      <DateTimePicker
        mode={mode}
        label={label}
        value={toPickerDate(value)}
        onChange={(date) => setValue(fromPickerDate(date))}
        onClose={() => setIsOpen(false)}
      />
    </PickerBox>
  );
}
