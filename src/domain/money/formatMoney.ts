import type { DecimalSeparator, DeviceLocale } from '../format/deviceLocale';
import { getCurrencySymbol } from './currencies';

export const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

/** Formats the magnitude of `amountCents` with two decimals and grouping, such as `1,234.50`. */
export function formatAmount(amountCents: number, decimalSeparator: DecimalSeparator): string {
  const digits = String(Math.abs(amountCents)).padStart(3, '0');
  const groupSeparator = decimalSeparator === '.' ? ',' : NO_BREAK_SPACE;
  const wholeUnits = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return `${wholeUnits}${decimalSeparator}${digits.slice(-2)}`;
}

/** Formats `amountCents` as `−$1,234.50`, or as `−1 234,50 €` with a decimal comma. */
export function formatMoney(amountCents: number, currency: string, locale: DeviceLocale): string {
  const sign = amountCents < 0 ? MINUS_SIGN : '';
  const amount = formatAmount(amountCents, locale.decimalSeparator);
  const symbol = getCurrencySymbol(currency, locale.currencyCode);
  if (locale.decimalSeparator === ',') return `${sign}${amount}${NO_BREAK_SPACE}${symbol}`;
  const symbolSeparator = /[a-zčł]$/i.test(symbol) ? NO_BREAK_SPACE : '';
  return `${sign}${symbol}${symbolSeparator}${amount}`;
}
