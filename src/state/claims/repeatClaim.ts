import type { CalendarDate } from '../../domain/dates/calendarDate';
import { isConditionRequired } from '../../domain/policies/isConditionRequired';
import { isWithinPolicyDates } from '../../domain/policies/policyDates';
import type { Claim } from '../../domain/records/claim';
import type { Policy } from '../../domain/records/policy';
import type { CommandContext } from '../commandContext';
import { type CommandResult, RECORD_NOT_FOUND, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import type { Transaction } from '../transaction/transaction';

/**
 * Creates the draft `newClaimId` with the clinic, condition and undecided lines of `sourceClaimId`.
 * Its treatment date is today, or the nearest date that its policy covers.
 */
export function repeatClaim(
  context: CommandContext,
  sourceClaimId: string,
  newClaimId: string,
): CommandResult {
  return runTransaction(context, (transaction) => {
    const source = transaction.getRecord('claims', sourceClaimId);
    const sourcePolicy = source && transaction.getRecord('policies', source.policyId);
    if (source === undefined || sourcePolicy === undefined) return RECORD_NOT_FOUND;
    // A double tap repeats the claim once.
    if (transaction.getRecord('claims', newClaimId) !== undefined) return SUCCESS;

    const policy = findCurrentPolicy(transaction, source, sourcePolicy) ?? sourcePolicy;
    transaction.putRecord('claims', {
      id: newClaimId,
      policyId: policy.id,
      treatmentDate: clampToPolicyDates(policy, transaction.today),
      clinic: source.clinic,
      condition: source.condition,
      status: 'draft',
      createdAt: transaction.now,
      updatedAt: transaction.now,
    });
    for (const { sortIndex, description, billedCents } of transaction.listChildren(
      'invoiceLines',
      source.id,
    )) {
      transaction.putRecord('invoiceLines', {
        id: transaction.createId(),
        claimId: newClaimId,
        sortIndex,
        description,
        billedCents,
        decision: 'pending',
      });
    }
    return SUCCESS;
  });
}

/** Returns `sourcePolicy` while it runs, else another of the pet's that can take the claim today. */
function findCurrentPolicy(
  transaction: Transaction,
  source: Claim,
  sourcePolicy: Policy,
): Policy | undefined {
  return [sourcePolicy, ...transaction.listChildren('policies', sourcePolicy.petId)].find(
    (policy) =>
      isWithinPolicyDates(policy, transaction.today) &&
      policy.currency === sourcePolicy.currency &&
      (source.condition !== undefined || !isConditionRequired(policy)),
  );
}

function clampToPolicyDates({ startDate, endDate }: Policy, date: CalendarDate): CalendarDate {
  if (date < startDate) return startDate;
  return endDate !== undefined && date > endDate ? endDate : date;
}
