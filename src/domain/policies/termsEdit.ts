import type { CalendarDate } from '../dates/calendarDate';
import { findTermChangeOn } from '../reconciliation/getTermsOn';
import type { Policy, PolicyTerms, TermChange } from '../records/policy';
import { compareText } from '../text/compareText';

export type TermsEdit =
  /**
   * Replaces the terms in effect on `termsDate`, by default the latest. When they are a term change,
   * `effectiveDate` moves it.
   */
  | { kind: 'correction'; termsDate?: CalendarDate; effectiveDate?: CalendarDate }
  /** Adds a term change, so that claims before `effectiveDate` keep their terms. */
  | { kind: 'newTerms'; effectiveDate: CalendarDate };

export const TERMS_EDIT_REQUIRED_MESSAGE =
  'Choose whether this corrects a mistake or starts on a date';

const LAST_DATE = '9999-12-31';

/** Returns every terms field of `source`, absent ones as undefined, so a spread replaces all of them. */
export function pickTerms(source: PolicyTerms): PolicyTerms {
  const { deductibleCents, ratePct, calculationOrder, annualLimitCents, conditionLimit } = source;
  return { deductibleCents, ratePct, calculationOrder, annualLimitCents, conditionLimit };
}

export function getLatestTerms(policy: Policy): PolicyTerms {
  return pickTerms(findTermChangeOn(policy, LAST_DATE) ?? policy);
}

export function hasSameTerms(first: PolicyTerms, second: PolicyTerms): boolean {
  return (
    first.deductibleCents === second.deductibleCents &&
    first.ratePct === second.ratePct &&
    first.calculationOrder === second.calculationOrder &&
    first.annualLimitCents === second.annualLimitCents &&
    first.conditionLimit?.amountCents === second.conditionLimit?.amountCents &&
    first.conditionLimit?.basis === second.conditionLimit?.basis
  );
}

/** Returns `policy` with `terms` applied as `edit` says, and its term changes in date order. */
export function applyTermsEdit(policy: Policy, terms: PolicyTerms, edit: TermsEdit): Policy {
  if (edit.kind === 'newTerms') {
    return addTermChange(policy, { ...pickTerms(terms), effectiveDate: edit.effectiveDate });
  }
  const correctedChange = findTermChangeOn(policy, edit.termsDate ?? LAST_DATE);
  if (correctedChange === undefined) return { ...policy, ...pickTerms(terms) };

  const termChanges = policy.termChanges.filter((change) => change !== correctedChange);
  const effectiveDate = edit.effectiveDate ?? correctedChange.effectiveDate;
  return addTermChange({ ...policy, termChanges }, { ...pickTerms(terms), effectiveDate });
}

function addTermChange(policy: Policy, change: TermChange): Policy {
  const termChanges = [...policy.termChanges, change].sort((first, second) =>
    compareText(first.effectiveDate, second.effectiveDate),
  );
  return { ...policy, termChanges };
}
