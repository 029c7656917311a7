import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { ToggleRow } from '../ToggleRow';
import { FieldBox } from './FieldBox';
import { FieldMessage } from './FieldMessage';
import { type FieldProps, useField } from './useField';

export function SwitchField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output, boolean>,
): ReactElement {
  const { value, setValue, error, fieldRef } = useField<Values, Output, boolean>(props);
  return (
    <View ref={fieldRef} collapsable={false}>
      <FieldBox hasError={error !== undefined}>
        <ToggleRow
          role="switch"
          label={props.label}
          description={props.hint}
          isChecked={value}
          onChange={setValue}
        />
      </FieldBox>
      <FieldMessage error={error} />
    </View>
  );
}
