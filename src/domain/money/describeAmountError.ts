import type { DecimalSeparator } from '../format/deviceLocale';
import { MAX_AMOUNT_CENTS } from '../inputLimits';
import { formatAmount } from './formatMoney';
import type { AmountErrorCode } from './parseAmount';

/** Returns the user's message for `errorCode`, with examples written with `decimalSeparator`. */
export function describeAmountError(
  errorCode: AmountErrorCode,
  decimalSeparator: DecimalSeparator,
): string {
  const example = `1234${decimalSeparator}50`;
  switch (errorCode) {
    case 'empty':
      return 'Enter an amount';
    case 'notANumber':
      return `Enter one amount in digits, like ${example}`;
    case 'tooManyDecimals':
      return `Use at most two decimals, like ${example}`;
    case 'invalidGrouping':
      return `A comma, point or space is out of place. Enter it like ${example}`;
    case 'tooLarge':
      return `Enter ${formatAmount(MAX_AMOUNT_CENTS, decimalSeparator)} or less`;
  }
}
