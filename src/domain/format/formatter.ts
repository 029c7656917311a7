import { format } from 'date-fns/format';

import { type CalendarDate, toLocalDate } from '../dates/calendarDate';
import { formatMoney } from '../money/formatMoney';
import type { DeviceLocale } from './deviceLocale';

/** Formats an amount in a currency that the caller has chosen. */
export type FormatCents = (amountCents: number) => string;

/** Turns values into display text for one locale. */
export type Formatter = {
  /** `$1,234.50` */
  formatMoney: (amountCents: number, currency: string) => string;
  /** `87.5%` */
  formatRate: (ratePct: number) => string;
  /** `Oct 14, 2026` */
  formatDate: (date: CalendarDate) => string;
  /** `Oct 14`, with the year when it is not the year of `today`. */
  formatShortDate: (date: CalendarDate, today: CalendarDate) => string;
  /** `10:15 AM`, in the local time zone. */
  formatTime: (instant: string) => string;
};

const MONTH_FIRST_REGION_CODES = ['US', 'CA', 'PH'];

export function createFormatter(locale: DeviceLocale): Formatter {
  const isMonthFirst = MONTH_FIRST_REGION_CODES.includes(locale.regionCode);
  const datePattern = isMonthFirst ? 'MMM d, yyyy' : 'd MMM yyyy';
  const shortDatePattern = isMonthFirst ? 'MMM d' : 'd MMM';
  const timePattern = locale.uses24HourClock ? 'HH:mm' : 'h:mm a';

  return {
    formatMoney: (amountCents, currency) => formatMoney(amountCents, currency, locale),
    formatRate: (ratePct) =>
      `${String(Number(ratePct.toFixed(2))).replace('.', locale.decimalSeparator)}%`,
    formatDate: (date) => format(toLocalDate(date), datePattern),
    formatShortDate: (date, today) => {
      const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
      return format(toLocalDate(date), isCurrentYear ? shortDatePattern : datePattern);
    },
    formatTime: (instant) => format(new Date(instant), timePattern),
  };
}
