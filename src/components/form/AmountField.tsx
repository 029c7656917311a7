import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { getCurrencySymbol } from '../../domain/money/currencies';
import { formatAmount } from '../../domain/money/formatMoney';
import { useServices } from '../../services/ServicesContext';
import { TextField, type TextFieldProps } from './TextField';

type AmountFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  currency: string;
};

/** The text of an amount. Its schema comes from `createAmountSchema` or `createOptionalAmountSchema`. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...props
}: AmountFieldProps<Values, Output>): ReactElement {
  const { locale } = useServices();
  return (
    <TextField
      prefix={getCurrencySymbol(currency, locale.currencyCode)}
      placeholder={props.isProminent ? formatAmount(0, locale.decimalSeparator) : undefined}
      keyboardType="decimal-pad"
      autoCorrect={false}
      {...props}
    />
  );
}
