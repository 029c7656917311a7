import fc from 'fast-check';

import amountCases from '../../../test/fixtures/amounts.json';
import type { DecimalSeparator } from '../format/deviceLocale';
import { MAX_AMOUNT_CENTS } from '../inputLimits';
import { CURRENCIES } from './currencies';
import { describeAmountError } from './describeAmountError';
import { formatMoney } from './formatMoney';
import { parseAmount } from './parseAmount';

const decimalSeparatorArbitrary = fc.constantFrom<DecimalSeparator>('.', ',');

describe('parseAmount', () => {
  it.each(amountCases)(
    'gives $expectedCents for $text with the separator $decimalSeparator',
    ({ text, decimalSeparator, expectedCents }) => {
      const result = parseAmount(text, decimalSeparator === ',' ? ',' : '.');

      expect(result.ok ? result.amountCents : null).toBe(expectedCents);
    },
  );

  it.each([
    ['\u221212.00', -1200],
    ['12.00-', -1200],
    ['12.00 CR', -1200],
    ['-$12.00', -1200],
    ['$ (12.00)', -1200],
    ['-0.00', 0],
    ['1\u202f234,56\u00a0€', 123456],
    ['CHF 1\u2019234.50', 123450],
    ['kr. 250,-', 25000],
    ['250:-', 25000],
    ['₹1,23,456.00', 12345600],
    ['R 450', 45000],
    ['THB 450', 45000],
    ['1.234.567', 123456700],
    ['\u202a１２．５０\u202c', 1250],
  ])('reads %s as %i cents', (text, amountCents) => {
    expect(parseAmount(text, '.')).toEqual({ ok: true, amountCents });
  });

  it.each([
    ['  ', 'empty'],
    ['$', 'notANumber'],
    ['1k', 'notANumber'],
    ['50p', 'notANumber'],
    ['12$50', 'notANumber'],
    ['--12', 'notANumber'],
    ['10-12', 'notANumber'],
    ['0,125', 'tooManyDecimals'],
    ['1,234.567', 'tooManyDecimals'],
    ['12 50', 'invalidGrouping'],
    ['1.234.56', 'invalidGrouping'],
    ['10000000', 'tooLarge'],
  ])('refuses "%s" with %s', (text, errorCode) => {
    expect(parseAmount(text, '.')).toEqual({ ok: false, errorCode });
  });

  it('reads back every formatted amount with either separator', () => {
    const property = fc.property(
      fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS }),
      fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
      fc.boolean(),
      decimalSeparatorArbitrary,
      decimalSeparatorArbitrary,
      (amountCents, currency, isLocalCurrency, printedSeparator, deviceSeparator) => {
        const text = formatMoney(amountCents, currency, {
          decimalSeparator: printedSeparator,
          currencyCode: isLocalCurrency ? currency : 'XXX',
          regionCode: 'US',
          uses24HourClock: false,
        });
        expect(parseAmount(text, deviceSeparator)).toEqual({ ok: true, amountCents });
      },
    );

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('describeAmountError', () => {
  it('writes its example with the decimal separator of the device', () => {
    expect(describeAmountError('tooManyDecimals', ',')).toBe(
      'Use at most two decimals, like 1234,50',
    );
  });

  it('states the limit for an amount that is too large', () => {
    expect(describeAmountError('tooLarge', '.')).toBe('Enter 9,999,999.99 or less');
  });
});
