import type { DecimalSeparator } from '../../domain/format/deviceLocale';
import { createAmountSchema, toAmountText } from '../../domain/input/amountSchemas';
import { createLabelSchema } from '../../domain/input/textSchemas';
import { EMPTY_DESCRIPTION_MESSAGE } from '../../domain/lines/validateLine';
import { z } from '../../domain/zod';

export type ChargeFormValues = { billedCents: string; description: string; isDiscount: boolean };
export type Charge = { billedCents: number; description: string };

/** The fields of `ChargeFields`. The output's `billedCents` is negative for a discount. */
export function createChargeFormSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<Charge, ChargeFormValues> {
  return z
    .object({
      billedCents: createAmountSchema(decimalSeparator, 'Enter the amount on the invoice', {
        isNegativeAllowed: true,
      }),
      description: createLabelSchema(EMPTY_DESCRIPTION_MESSAGE),
      isDiscount: z.boolean(),
    })
    .refine(({ billedCents, isDiscount }) => isDiscount || billedCents >= 0, {
      path: ['billedCents'],
      message: 'Turn on Discount for an amount that is taken off the bill',
    })
    .transform(({ billedCents, description, isDiscount }) => ({
      description,
      billedCents: isDiscount ? 0 - Math.abs(billedCents) : billedCents,
    }));
}

export function toChargeFormValues(
  { billedCents, description = '' }: Partial<Charge>,
  decimalSeparator: DecimalSeparator,
): ChargeFormValues {
  return {
    billedCents: toAmountText(billedCents, decimalSeparator),
    description,
    isDiscount: billedCents !== undefined && billedCents < 0,
  };
}
