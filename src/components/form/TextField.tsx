import type { ReactElement } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextBox, type TextBoxProps } from './TextBox';
import type { FieldProps } from './useField';

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  string
> &
  Omit<TextBoxProps, 'value' | 'onChangeText' | 'error' | 'ref'> & {
    /** The text field that the return key moves to. Without it, the key closes the keyboard. */
    nextFieldName?: FieldPath<Values>;
  };

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  nextFieldName,
  ...textBoxProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });

  // On iOS, a `returnKeyType` also adds a Next or Done button above the decimal pad.
  const returnKeyProps: Partial<TextBoxProps> =
    nextFieldName === undefined
      ? { returnKeyType: 'done' }
      : {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => form.setFocus(nextFieldName),
        };

  return (
    <TextBox
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...(textBoxProps.multiline ? {} : returnKeyProps)}
      {...textBoxProps}
    />
  );
}
