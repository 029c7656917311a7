import type { DeviceLocale } from '../../src/domain/format/deviceLocale';

export const US_LOCALE: DeviceLocale = {
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  uses24HourClock: false,
};

export const UK_LOCALE: DeviceLocale = {
  regionCode: 'GB',
  currencyCode: 'GBP',
  decimalSeparator: '.',
  uses24HourClock: true,
};

export const SWEDISH_LOCALE: DeviceLocale = {
  regionCode: 'SE',
  currencyCode: 'SEK',
  decimalSeparator: ',',
  uses24HourClock: true,
};
