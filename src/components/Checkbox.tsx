import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
};

/** A checkbox without visible text, for a row that has another action of its own. */
export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <SelectionMark isSelected={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'center' },
});
