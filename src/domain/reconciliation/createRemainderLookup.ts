import type { CalendarDate } from '../dates/calendarDate';
import type { Policy } from '../records/policy';
import type { Remainders } from './calculatePayout';
import { getConditionKey } from './getConditionKey';
import { getTermsOn } from './getTermsOn';
import type { Reconciliation } from './reconciliation';
import { createScopeLookup, getRemainders, recordOverrides, recordPayout } from './usageLedger';

/**
 * Returns a function that gives what is left at the end of `date` for a condition: the remainders
 * that a new claim on that day would start from. `reconciliations` is from `reconcileClaims`.
 */
export function createRemainderLookup(
  policy: Policy,
  reconciliations: ReadonlyMap<string, Reconciliation>,
  date: CalendarDate,
): (condition?: string) => Remainders {
  const getScopes = createScopeLookup(policy);
  reconciliations.forEach((reconciliation) => {
    const { claim, terms } = reconciliation;
    if (claim.treatmentDate > date) return;
    const scopes = getScopes(claim.treatmentDate, reconciliation.conditionKey);
    recordOverrides(terms, scopes, claim);
    recordPayout(policy, scopes, reconciliation, reconciliation);
  });
  const terms = getTermsOn(policy, date);
  return (condition) => getRemainders(terms, getScopes(date, getConditionKey(condition)));
}
