import { formatCount } from '../format/formatCount';
import type { Formatter } from '../format/formatter';
import { joinDetails } from '../format/joinDetails';
import type { InvoiceLine } from '../records/invoiceLine';
import { sumBilledCents } from './sumBilledCents';

/** Returns `3 lines · $240.00`. */
export function describeLines(
  lines: readonly InvoiceLine[],
  formatter: Formatter,
  currency: string,
): string {
  return joinDetails(
    formatCount(lines.length, 'line'),
    formatter.formatMoney(sumBilledCents(lines), currency),
  );
}
