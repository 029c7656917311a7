import { SWEDISH_LOCALE, UK_LOCALE, US_LOCALE } from '../../../test/fakes/locales';
import { createFormatter } from './formatter';

const usFormatter = createFormatter(US_LOCALE);

test.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [123_450, '$1,234.50'],
  [999_999_999, '$9,999,999.99'],
  [-5000, '−$50.00'],
])('formats %i cents as %s', (amountCents, expectedText) => {
  expect(usFormatter.formatMoney(amountCents, 'USD')).toBe(expectedText);
});

test('distinguishes a foreign dollar from the device’s own', () => {
  expect(usFormatter.formatMoney(100, 'CAD')).toBe('CA$1.00');
});

test('puts the symbol last with a decimal comma', () => {
  expect(createFormatter(SWEDISH_LOCALE).formatMoney(164_050, 'SEK')).toBe('1\u00a0640,50\u00a0kr');
});

test('formats a computed rate without floating-point noise', () => {
  expect(usFormatter.formatRate(100 - 66.67)).toBe('33.33%');
});

test.each([
  [US_LOCALE, 'Oct 14, 2026'],
  [UK_LOCALE, '14 Oct 2026'],
])('orders a date for its region %#', (locale, expectedText) => {
  expect(createFormatter(locale).formatDate('2026-10-14')).toBe(expectedText);
});

test('omits the current year from a short date', () => {
  expect(usFormatter.formatShortDate('2027-01-06', '2027-01-10')).toBe('Jan 6');
});

test('keeps another year in a short date', () => {
  expect(usFormatter.formatShortDate('2026-12-29', '2027-01-10')).toBe('Dec 29, 2026');
});
