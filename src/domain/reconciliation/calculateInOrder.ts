import type { CalendarDate } from '../dates/calendarDate';
import { pickTerms } from '../policies/termsEdit';
import type { Policy, PolicyTerms } from '../records/policy';
import type { PayoutSteps, Remainders } from './calculatePayout';
import type { ClaimTotals } from './claimTotals';
import { getTermsOn } from './getTermsOn';
import { createScopeLookup, getRemainders, recordOverrides, recordPayout } from './usageLedger';

/**
 * Returns the terms on a date, without the other fields of `policy`, whose edits a reconciliation
 * can outlive. Successive calls must not decrease `date`.
 */
function createTermsLookup(policy: Policy): (date: CalendarDate) => PolicyTerms {
  let laterDates = policy.termChanges.map(({ effectiveDate }) => effectiveDate).sort();
  let terms = pickTerms(policy);
  return (date) => {
    const nextDate = laterDates[0];
    if (nextDate !== undefined && date >= nextDate) {
      laterDates = laterDates.filter((laterDate) => laterDate > date);
      terms = pickTerms(getTermsOn(policy, date));
    }
    return terms;
  };
}

/**
 * Calls `calculateClaim` for each of `sortedTotals`, which are in `compareClaims` order. Each call
 * gets the claim's terms, and the remainders that the results of the earlier calls left.
 */
export function calculateInOrder<Totals extends ClaimTotals>(
  policy: Policy,
  sortedTotals: readonly Totals[],
  calculateClaim: (totals: Totals, terms: PolicyTerms, remainders: Remainders) => PayoutSteps,
): void {
  const getTerms = createTermsLookup(policy);
  const getScopes = createScopeLookup(policy);
  sortedTotals.forEach((totals) => {
    const { claim } = totals;
    const { treatmentDate } = claim;
    const terms = getTerms(treatmentDate);
    const scopes = getScopes(treatmentDate, totals.conditionKey);
    recordOverrides(terms, scopes, claim);
    const remainders = getRemainders(terms, scopes);
    recordPayout(policy, scopes, remainders, calculateClaim(totals, terms, remainders));
  });
}
