import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Option } from '../SegmentedControl';
import { Divider } from '../Divider';
import { PickerBox } from './PickerBox';
import { RadioList } from './RadioList';
import { type FieldProps, useField } from './useField';

type SelectFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, string> & {
  options: readonly Option<string>[];
  placeholder?: string;
};

/** One of many options, listed when the field is opened. */
export function SelectField<Values extends FieldValues, Output>(
  props: SelectFieldProps<Values, Output>,
): ReactElement {
  const { label, hint, options, placeholder = 'Choose' } = props;
  const { value, setValue, error, fieldRef, revealField } = useField<Values, Output, string>(props);
  const [isOpen, setIsOpen] = useState(false);

  function toggleList(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function selectValue(selectedValue: string): void {
    setValue(selectedValue);
    setIsOpen(false);
  }

  return (
    <PickerBox
      ref={fieldRef}
      label={label}
      valueText={options.find((option) => option.value === value)?.label}
      placeholder={placeholder}
      icon={ChevronsUpDown}
      hint={hint}
      error={error}
      isOpen={isOpen}
      onPress={toggleList}
      onPickerLayout={revealField}
    >
      <Divider />
      <RadioList
        label={`${label} options`}
        options={options}
        value={value}
        onChange={selectValue}
      />
    </PickerBox>
  );
}
