import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../../domain/format/deviceLocale';

/** A locale can lack a region and a currency, such as plain `en`. */
export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    regionCode: locale.regionCode ?? 'US',
    currencyCode: locale.currencyCode ?? 'USD',
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}
