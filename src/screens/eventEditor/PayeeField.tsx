import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChoiceField } from '../../components/form/ChoiceField';
import type { FieldProps } from '../../components/form/useField';
import type { Option } from '../../components/SegmentedControl';
import type { Payee } from '../../domain/records/timelineEvent';

const PAYEE_OPTIONS: Option<Payee>[] = [
  { value: 'me', label: 'Me' },
  { value: 'clinic', label: 'The clinic' },
];

export function PayeeField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output, string>, 'label'>,
): ReactElement {
  return <ChoiceField {...props} label="Paid to" layout="segments" options={PAYEE_OPTIONS} />;
}
