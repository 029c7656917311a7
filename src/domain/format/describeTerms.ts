import type { CalendarDate } from '../dates/calendarDate';
import { getTermsOn } from '../reconciliation/getTermsOn';
import type { Policy } from '../records/policy';
import type { Formatter } from './formatter';
import { joinDetails } from './joinDetails';

/** Summarizes the terms in effect on `date`, such as `80% · $250 deductible · $10,000 limit`. */
export function describeTerms(policy: Policy, date: CalendarDate, formatter: Formatter): string {
  const { ratePct, deductibleCents, annualLimitCents, conditionLimit } = getTermsOn(policy, date);
  const labelAmount = (amountCents: number, label: string): string =>
    `${formatter.formatMoney(amountCents, policy.currency).replace(/[.,]00(?!\d)/, '')} ${label}`;
  return joinDetails(
    formatter.formatRate(ratePct),
    labelAmount(
      deductibleCents,
      policy.deductibleBasis === 'policyYear' ? 'deductible' : 'deductible per condition',
    ),
    annualLimitCents === undefined ? undefined : labelAmount(annualLimitCents, 'limit'),
    conditionLimit && labelAmount(conditionLimit.amountCents, 'limit per condition'),
  );
}
