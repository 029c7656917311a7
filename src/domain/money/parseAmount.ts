import type { DecimalSeparator } from '../format/deviceLocale';
import { MAX_AMOUNT_CENTS } from '../inputLimits';
import { normalizeTypography } from '../text/normalizeTypography';
import { CURRENCY_PATTERN } from './currencyPattern';

export type AmountErrorCode =
  'empty' | 'notANumber' | 'tooManyDecimals' | 'invalidGrouping' | 'tooLarge';

export type ParsedAmount =
  { ok: true; amountCents: number } | { ok: false; errorCode: AmountErrorCode };

const MAX_TEXT_LENGTH = 64;
const CURRENCY_MARK = new RegExp(CURRENCY_PATTERN, 'gi');
/** Any other ISO 4217 code, or the rand's `R`. */
const OTHER_CURRENCY = /\b(?:[A-Z]{3}|R)\b/;
/** `250,-`, `250.-` and `250:-` are whole amounts in northern and central Europe, not negatives. */
const WHOLE_AMOUNT_SUFFIX = /(\d)[.,:]--?/;
const NUMBER_TEXT = /[.,]?\d(?:[\d.,' ]*\d)?[.,]?/;
/** The text around the number, without currency and spaces, with `#` in the number's position. */
const POSITIVE_FORMS = ['#', '+#'];
const NEGATIVE_FORMS = ['-#', '#-', '(#)', '(-#)', '-(#)', '#cr'];
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?(?:,\d\d)+,\d{3}$/;

/**
 * Parses typed or pasted `text` to cents, without floating point. Either separator is accepted as
 * the decimal one; `decimalSeparator` only decides a single separator before three digits.
 */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator): ParsedAmount {
  const trimmedText = normalizeTypography(text).trim();
  if (trimmedText === '') return { ok: false, errorCode: 'empty' };
  if (trimmedText.length > MAX_TEXT_LENGTH) return { ok: false, errorCode: 'notANumber' };

  const signedText = trimmedText.replace(WHOLE_AMOUNT_SUFFIX, '$1').replace(CURRENCY_MARK, '\t');
  const numberText = NUMBER_TEXT.exec(signedText)?.[0];
  if (numberText === undefined) return { ok: false, errorCode: 'notANumber' };

  const form = signedText
    .replace(numberText, '#')
    .replace(OTHER_CURRENCY, '')
    .replace(/\s/g, '')
    .toLowerCase();
  const isNegative = NEGATIVE_FORMS.includes(form);
  if (!isNegative && !POSITIVE_FORMS.includes(form)) return { ok: false, errorCode: 'notANumber' };

  const magnitude = parseMagnitude(numberText, decimalSeparator);
  if (!magnitude.ok || !isNegative) return magnitude;
  // Subtraction avoids the negative zero of unary minus.
  return { ok: true, amountCents: 0 - magnitude.amountCents };
}

function parseMagnitude(numberText: string, decimalSeparator: DecimalSeparator): ParsedAmount {
  const decimalIndex = findDecimalIndex(numberText, decimalSeparator);
  const wholeText = numberText.slice(0, decimalIndex);
  const fractionText = numberText.slice(decimalIndex + 1);

  const isWholeTextValid =
    /^\d*$/.test(wholeText) ||
    THOUSANDS_GROUPING.test(wholeText) ||
    INDIAN_GROUPING.test(wholeText);
  if (!isWholeTextValid || !/^\d*$/.test(fractionText)) {
    return { ok: false, errorCode: 'invalidGrouping' };
  }
  if (fractionText.length > 2) return { ok: false, errorCode: 'tooManyDecimals' };

  const amountCents = Number(wholeText.replace(/\D/g, '') + fractionText.padEnd(2, '0'));
  if (amountCents > MAX_AMOUNT_CENTS) return { ok: false, errorCode: 'tooLarge' };
  return { ok: true, amountCents };
}

/** Returns the length of `numberText` when it has no decimal separator. */
function findDecimalIndex(numberText: string, decimalSeparator: DecimalSeparator): number {
  const index = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  if (index === -1) return numberText.length;

  const separator = numberText.charAt(index);
  const isRepeated = numberText.indexOf(separator) !== index;
  const isThousandsSeparator =
    separator !== decimalSeparator && THOUSANDS_GROUPING.test(numberText);
  return isRepeated || isThousandsSeparator ? numberText.length : index;
}
