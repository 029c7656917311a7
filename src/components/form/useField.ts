import { type RefObject, useImperativeHandle } from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import type { View } from 'react-native';

import { useRevealField } from './useRevealField';

/** The props that bind a field component to the form value `name`, of type `Value`. */
export type FieldProps<Values extends FieldValues, Output, Value> = {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
};

type Field<Value> = {
  value: Value;
  setValue: (value: Value) => void;
  error: string | undefined;
  fieldRef: RefObject<View | null>;
  revealField: () => void;
};

/** Binds a field that has no text input. The form scrolls to it when it holds the first error. */
export function useField<Values extends FieldValues, Output, Value>({
  form,
  name,
}: FieldProps<Values, Output, Value>): Field<Value> {
  const { field, fieldState } = useController({ control: form.control, name });
  const { fieldRef, revealField } = useRevealField();
  useImperativeHandle(field.ref, () => ({ focus: revealField }), [revealField]);
  return {
    value: field.value,
    setValue: field.onChange,
    error: fieldState.error?.message,
    fieldRef,
    revealField,
  };
}
