import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { type Option, SegmentedControl } from '../SegmentedControl';
import { FieldBox } from './FieldBox';
import { FieldGroup } from './FieldGroup';
import { RadioList } from './RadioList';
import { type FieldProps, useField } from './useField';

type ChoiceFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, string> & {
  options: readonly Option<string>[];
  /** Only `list` shows each option's description. */
  layout: 'segments' | 'chips' | 'list';
};

/** One of a few options, all visible. */
export function ChoiceField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
): ReactElement {
  const { label, hint, options, layout } = props;
  const { value, setValue, error, fieldRef } = useField<Values, Output, string>(props);
  return (
    <FieldGroup ref={fieldRef} label={label} hint={hint} error={error}>
      {layout === 'segments' && (
        <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
      )}
      {layout === 'chips' && (
        <ChipRow>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => setValue(option.value)}
            />
          ))}
        </ChipRow>
      )}
      {layout === 'list' && (
        <FieldBox hasError={error !== undefined}>
          <RadioList label={label} options={options} value={value} onChange={setValue} />
        </FieldBox>
      )}
    </FieldGroup>
  );
}
