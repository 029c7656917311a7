import { getCalendars, getLocales } from 'expo-localization';

import { readDeviceLocale } from './readDeviceLocale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test("reads the device's regional settings", () => {
  getLocales.mockReturnValue([{ regionCode: 'DE', currencyCode: 'EUR', decimalSeparator: ',' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(readDeviceLocale()).toEqual({
    regionCode: 'DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
    uses24HourClock: true,
  });
});

test('uses US settings where the device reports none', () => {
  getLocales.mockReturnValue([{ regionCode: null, currencyCode: null, decimalSeparator: null }]);
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);

  expect(readDeviceLocale()).toEqual({
    regionCode: 'US',
    currencyCode: 'USD',
    decimalSeparator: '.',
    uses24HourClock: false,
  });
});
