import type { CalendarDate } from '../../domain/dates/calendarDate';
import {
  hasSameTerms,
  TERMS_EDIT_REQUIRED_MESSAGE,
  type TermsEdit,
} from '../../domain/policies/termsEdit';
import { getTermsOn } from '../../domain/reconciliation/getTermsOn';
import type { Policy } from '../../domain/records/policy';
import { type CommandResult, createSuccess, rejectInput } from '../../state/commandResult';
import { type PolicyFormOutput, toPolicyTerms } from './policyForm';

type EditedTerms = { policy: Policy; termsDate: CalendarDate; hasClaims: boolean };

/**
 * Turns the answer to "Why are the terms changing?" into the edit to apply, or into its field error.
 * Without claims, no answer means a correction.
 */
export function resolveTermsEdit(
  output: PolicyFormOutput,
  { policy, termsDate, hasClaims }: EditedTerms,
): CommandResult<TermsEdit> {
  const correction = {
    kind: 'correction',
    termsDate,
    effectiveDate: output.termChangeDate,
  } as const;
  const hasChanged = !hasSameTerms(getTermsOn(policy, termsDate), toPolicyTerms(output));
  if (!hasChanged || output.termsEdit === 'correction') return createSuccess(correction);
  if (output.termsEdit === '')
    return hasClaims
      ? rejectInput(TERMS_EDIT_REQUIRED_MESSAGE, 'termsEdit')
      : createSuccess(correction);
  if (output.effectiveDate === undefined)
    return rejectInput('Enter the date the new terms start', 'effectiveDate');
  return createSuccess({ kind: 'newTerms', effectiveDate: output.effectiveDate });
}
