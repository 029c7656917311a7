import type { DecimalSeparator } from '../format/deviceLocale';
import { MAX_WINDOW_DAYS } from '../inputLimits';
import { parseAmount } from '../money/parseAmount';
import { z } from '../zod';

/** Parses text such as `80`, `87,5` or `90 %` to a percentage from 0 to 100. */
export function createRateSchema(decimalSeparator: DecimalSeparator): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    // A rate has up to two decimals, as an amount does.
    const result = parseAmount(text.replace('%', ''), decimalSeparator);
    if (result.ok && result.amountCents >= 0 && result.amountCents <= 100 * 100)
      return result.amountCents / 100;
    const hasTooManyDecimals = !result.ok && result.errorCode === 'tooManyDecimals';
    context.addIssue(
      hasTooManyDecimals ? 'Use two decimals at most' : 'Enter a rate from 0 to 100',
    );
    return z.NEVER;
  });
}

export function toRateText(
  ratePct: number | undefined,
  decimalSeparator: DecimalSeparator,
): string {
  return String(ratePct ?? '').replace('.', decimalSeparator);
}

/** Parses text such as `90` or `90 days` to a count of days, or to undefined when it is blank. */
export const optionalDayCountSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') return undefined;
    const dayCount = Number(/^(\d+) ?(days?)?$/i.exec(text)?.[1]);
    if (dayCount >= 1 && dayCount <= MAX_WINDOW_DAYS) return dayCount;
    context.addIssue(`Enter a whole number of days from 1 to ${MAX_WINDOW_DAYS}`);
    return z.NEVER;
  });
