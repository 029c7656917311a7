import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { AmountField } from '../../components/form/AmountField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import type { ChargeFormValues } from './chargeForm';

type ChargeFieldsProps = { currency: string; autoFocus?: boolean };

/** What the invoice says about a line. It needs a `FormProvider` with `ChargeFormValues`. */
export function ChargeFields({ currency, autoFocus }: ChargeFieldsProps): ReactElement {
  const form = useFormContext<ChargeFormValues, unknown, ChargeFormValues>();
  const isDiscount = useWatch({ control: form.control, name: 'isDiscount' });
  return (
    <>
      <AmountField
        form={form}
        name="billedCents"
        label={isDiscount ? 'Taken off the bill' : 'Billed'}
        currency={currency}
        isProminent
        autoFocus={autoFocus}
        nextFieldName="description"
      />
      <TextField form={form} name="description" label="Description" />
      <SwitchField form={form} name="isDiscount" label="Discount" />
    </>
  );
}
