import type { DecimalSeparator } from '../format/deviceLocale';
import { MAX_AMOUNT_CENTS } from '../inputLimits';
import { CURRENCY_PATTERN } from '../money/currencyPattern';
import { parseAmount } from '../money/parseAmount';
import type { AmountWord } from './joinAmountWords';

export type Token = AmountWord & {
  /**
   * `money` has a currency or two decimals, and `number` has neither. `filler` is what tables print
   * between their numbers: units, percentages, tax codes and punctuation.
   */
  kind: 'money' | 'number' | 'date' | 'filler' | 'word';
  hasCurrency: boolean;
  /** Absent for money or a number that is not a valid amount. */
  amountCents?: number;
};

const MAX_NUMBER_LENGTH = 32;
const CURRENCY_MARK = new RegExp(`${CURRENCY_PATTERN}|^-?R(?= ?\\d[\\d ,]*[.,]\\d\\d$)`, 'gi');
const NUMBER_TEXT = /^[-+( ]*[.,]?\d[\d.,' ]*[-:) ]*(?:cr)?$/i;
const PLAIN_DIGITS = /^[\d., ]+$/;
const DECIMAL_PART = /[.,]\d\d(?!\d)|\d[.,:]-/;
/** Footnote marks, sentence punctuation and the `T` of a taxable item. */
const AMOUNT_SUFFIX = /([\d)])(?:[*†^]+|[.,;])$|([.,]\d\d)[a-e,t]$/i;
/** Postal codes and identifiers, and a count in parentheses. */
const NON_AMOUNT_NUMBER = /^(?:0\d[\d.]*|\d{6,}|\(\d+\)|\d+\)|\(\d+)$/;
/** An amount in which text recognition has read a digit as a letter. */
const MISREAD_MONEY = /^(?:[$£€]\w[\w,.]*|[\dBIlOS][\dBIlOS,]*[.,][\dBIlOS][\dBOS])$/i;
const SPREADSHEET_ERROR = /^#(?:ref!|value!|div\/0!|name\?|n\/a)$/i;
const DATE_OR_TIME =
  /^(?:\d{1,4}([./-])(?:\d{1,2}|[a-z]{3})\1\d{2,4}|\d{1,2}:\d\d(?::\d\d)?(?:[ap]m)?|.*\u00a0.*)[,:]?$/i;
const FILLER_TEXT =
  /^(?:[-:=@×*†]+|[a-fhnpstvxyz]|\(?-?\d{1,3}(?:[.,]\d{1,3})?%\)?|%|[x×]\d{1,4}|\d{1,4}[x×]|qty:?|ea\.?|each|pcs?|stk?\.?|kpl|units?|tx|gst|vat|yes|no)$/i;

export function createToken(word: AmountWord, decimalSeparator: DecimalSeparator): Token {
  const { text, isCellStart, isAmbiguous } = word;
  const token: Token = { text, isCellStart, isAmbiguous, kind: 'word', hasCurrency: false };
  if (text.length > MAX_NUMBER_LENGTH) return token;
  if (FILLER_TEXT.test(text)) return { ...token, kind: 'filler' };
  if (SPREADSHEET_ERROR.test(text)) return { ...token, kind: 'money' };
  if (!/\d/.test(text)) return token;
  if (DATE_OR_TIME.test(text)) return { ...token, kind: 'date' };

  const amountText = text.replace(AMOUNT_SUFFIX, '$1$2');
  // Most cells are plain digits, and `CURRENCY_MARK` is slow.
  const numberText = PLAIN_DIGITS.test(amountText)
    ? amountText
    : amountText.replace(CURRENCY_MARK, '');
  const hasCurrency = numberText !== amountText;
  if (!NUMBER_TEXT.test(numberText)) {
    return MISREAD_MONEY.test(amountText) ? { ...token, kind: 'money', hasCurrency } : token;
  }
  if (NON_AMOUNT_NUMBER.test(amountText)) return token;

  const amount = parseAmount(amountText.toUpperCase(), decimalSeparator);
  token.kind = hasCurrency || DECIMAL_PART.test(numberText) ? 'money' : 'number';
  token.hasCurrency = hasCurrency;
  token.amountCents = amount.ok ? amount.amountCents : undefined;
  return token;
}

export function isNumeric(token: Token): boolean {
  return token.kind === 'money' || token.kind === 'number';
}

/** Returns `undefined` when a factor or the product is not a valid amount. */
export function multiplyTokens(quantity: Token, price: Token): number | undefined {
  if (quantity.amountCents === undefined || price.amountCents === undefined) {
    return undefined;
  }
  // The quantity was parsed like an amount, so it is in hundredths.
  const amountCents = Math.round((quantity.amountCents * price.amountCents) / 100);
  return Math.abs(amountCents) > MAX_AMOUNT_CENTS ? undefined : amountCents;
}
