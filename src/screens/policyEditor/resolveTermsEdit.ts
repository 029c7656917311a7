import type { CalendarDate } from '../../domain/dates/calendarDate';
import { hasSameTerms, type TermsEdit } from '../../domain/policies/termsEdit';
import { getTermsOn } from '../../domain/reconciliation/getTermsOn';
import type { Policy } from '../../domain/records/policy';
import type { CommandResult } from '../../state/commandResult';
import { rejectInput, succeed } from '../../state/commandResults';
import { type PolicyFormOutput, toPolicyTerms } from './policyForm';

type EditedTerms = { policy: Policy; termsDate: CalendarDate; isAnswerRequired: boolean };

/** Turns the answer to "Why are the terms changing?" into the edit to apply, or into its field error. */
export function resolveTermsEdit(
  output: PolicyFormOutput,
  { policy, termsDate, isAnswerRequired }: EditedTerms,
): CommandResult<TermsEdit> {
  const correction = {
    kind: 'correction',
    termsDate,
    effectiveDate: output.termChangeDate,
  } as const;
  const hasChanged = !hasSameTerms(getTermsOn(policy, termsDate), toPolicyTerms(output));
  if (!hasChanged || !isAnswerRequired || output.termsEdit === 'correction')
    return succeed(correction);

  if (output.termsEdit === '')
    return rejectInput('Choose whether this corrects a mistake or starts on a date', 'termsEdit');
  if (output.effectiveDate === undefined)
    return rejectInput('Enter the date the new terms start', 'effectiveDate');
  return succeed({ kind: 'newTerms', effectiveDate: output.effectiveDate });
}
