import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '../Divider';
import type { Option } from '../SegmentedControl';
import { ToggleRow } from '../ToggleRow';

type RadioListProps = {
  label: string;
  options: readonly Option<string>[];
  value: string;
  onChange: (value: string) => void;
};

export function RadioList({ label, options, value, onChange }: RadioListProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <Fragment key={option.value}>
          {index > 0 && <Divider />}
          <ToggleRow
            role="radio"
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onChange={() => onChange(option.value)}
          />
        </Fragment>
      ))}
    </View>
  );
}
