import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';

import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import type { FieldProps } from './useField';

type SuggestionChipsProps<Values extends FieldValues, Output> = Pick<
  FieldProps<Values, Output, string>,
  'form' | 'name'
> & {
  suggestions: readonly string[];
};

const MAX_SUGGESTION_COUNT = 8;

/** One-tap values for the text field `name`, narrowed by what has been typed. */
export function SuggestionChips<Values extends FieldValues, Output>({
  form,
  name,
  suggestions,
}: SuggestionChipsProps<Values, Output>): ReactElement | null {
  const { field } = useController({ control: form.control, name });
  const typedText = String(field.value).trim().toLowerCase();
  const matches = suggestions
    .filter(
      (suggestion) =>
        suggestion.toLowerCase().includes(typedText) && suggestion.toLowerCase() !== typedText,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  if (matches.length === 0) return null;
  return (
    <ChipRow isScrollable>
      {matches.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => field.onChange(suggestion)} />
      ))}
    </ChipRow>
  );
}
