import type { Formatter } from '../format/formatter';

/** A `Formatter` bound to one policy's currency. */
export type FigureFormat = Pick<Formatter, 'formatRate' | 'formatDate'> & {
  formatCents: (amountCents: number) => string;
};

export function createFigureFormat(formatter: Formatter, currency: string): FigureFormat {
  return {
    formatCents: (amountCents) => formatter.formatMoney(amountCents, currency),
    formatRate: formatter.formatRate,
    formatDate: formatter.formatDate,
  };
}
