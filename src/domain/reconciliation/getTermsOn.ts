import type { CalendarDate } from '../dates/calendarDate';
import type { Policy, PolicyTerms, TermChange } from '../records/policy';

/** Returns the latest term change in effect on `date`, or undefined while the first terms apply. */
export function findTermChangeOn(policy: Policy, date: CalendarDate): TermChange | undefined {
  let latestChange: TermChange | undefined;
  for (const change of policy.termChanges) {
    if (change.effectiveDate > date) continue;
    if (latestChange === undefined || change.effectiveDate >= latestChange.effectiveDate) {
      latestChange = change;
    }
  }
  return latestChange;
}

/** Returns the terms in effect on `date`: `policy` itself or one of its `termChanges`. */
export function getTermsOn(policy: Policy, date: CalendarDate): PolicyTerms {
  if (policy.termChanges.length === 0) return policy;
  return findTermChangeOn(policy, date) ?? policy;
}
