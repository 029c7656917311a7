import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';

import type { z } from '../../domain/zod';
import { useDismissGuard } from '../../navigation/dismissGuard';

/** A form that is validated by `schema` and asks before it is left with unsaved changes. */
export function useEditorForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const isDirtyRef = useRef(false);

  // Reading `formState.isDirty` instead would render the whole form on the first keystroke.
  useEffect(
    () =>
      form.subscribe({
        formState: { isDirty: true },
        callback: ({ isDirty = false }) => {
          isDirtyRef.current = isDirty;
        },
      }),
    [form],
  );
  useDismissGuard(() => isDirtyRef.current);

  return form;
}
