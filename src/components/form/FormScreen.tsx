import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';

import { Screen } from '../Screen';
import { FieldMessage } from './FieldMessage';

type FormScreenProps<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  footer: ReactNode;
  children: ReactNode;
};

/** A screen that shows the form's root error, such as a failed save, above its buttons. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  footer,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const { errors } = useFormState({ control: form.control });
  return (
    <Screen
      footer={
        <>
          <FieldMessage error={errors.root?.message} />
          {footer}
        </>
      }
    >
      {children}
    </Screen>
  );
}
