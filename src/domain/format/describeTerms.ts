import type { PolicyTerms } from '../records/policy';
import type { Formatter } from './formatter';
import { joinDetails } from './joinDetails';

/** Returns a one-line summary such as `80% · $250 deductible · $10,000 limit`. */
export function describeTerms(terms: PolicyTerms, currency: string, formatter: Formatter): string {
  const formatShortMoney = (amountCents: number): string =>
    formatter.formatMoney(amountCents, currency).replace(/[.,]00(?!\d)/, '');
  return joinDetails(
    formatter.formatRate(terms.ratePct),
    `${formatShortMoney(terms.deductibleCents)}\u00a0deductible`,
    terms.annualLimitCents === undefined
      ? undefined
      : `${formatShortMoney(terms.annualLimitCents)}\u00a0limit`,
  );
}
