import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { CommandContext } from '../commandContext';
import { type CommandResult, RECORD_NOT_FOUND, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';

/** Removes the term change of `effectiveDate`, so that the preceding terms continue. */
export function removeTermChange(
  context: CommandContext,
  policyId: string,
  effectiveDate: CalendarDate,
): CommandResult {
  return runTransaction(context, (transaction) => {
    const policy = transaction.getRecord('policies', policyId);
    if (policy === undefined) return RECORD_NOT_FOUND;
    const termChanges = policy.termChanges.filter(
      (change) => change.effectiveDate !== effectiveDate,
    );
    transaction.putRecord('policies', { ...policy, termChanges });
    return SUCCESS;
  });
}
