export type DecimalSeparator = '.' | ',';

/** The device's regional settings. The app's language is always English. */
export type DeviceLocale = {
  /** ISO 3166 code, such as `GB`. */
  regionCode: string;
  /** ISO 4217 code, such as `GBP`. */
  currencyCode: string;
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
};
