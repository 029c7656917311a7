import { validateClaim } from '../../domain/claims/validateClaim';
import { createFormatter, type Formatter } from '../../domain/format/formatter';
import { isDecidedStatus } from '../../domain/reconciliation/reconciliation';
import type { Claim, ClaimStatus } from '../../domain/records/claim';
import type { Policy } from '../../domain/records/policy';
import { trimToUndefined } from '../../domain/text/trimToUndefined';
import type { CommandContext } from '../commandContext';
import {
  type CommandFailure,
  type CommandResult,
  RECORD_NOT_FOUND,
  rejectInput,
  SUCCESS,
} from '../commandResult';
import { stageStatusChange } from '../status/stageStatusChange';
import { stageStatusEventDates } from '../status/stageStatusEventDates';
import { isSameRecord } from '../transaction/parseRecord';
import { runTransaction } from '../transaction/runTransaction';
import type { Transaction } from '../transaction/transaction';

/** An omitted key keeps the stored value, and a key set to undefined clears it. */
export type ClaimInput = Omit<Claim, 'createdAt' | 'updatedAt' | 'packetOptions'>;

/** Creates or updates the claim with `input.id`. A new claim starts as a draft and then changes status. */
export function saveClaim(context: CommandContext, input: ClaimInput): CommandResult {
  const formatter = createFormatter(context.services.locale);
  return runTransaction(context, (transaction) => stageClaim(transaction, formatter, input));
}

export function stageClaim(
  transaction: Transaction,
  formatter: Formatter,
  input: ClaimInput,
): CommandResult {
  const policy = transaction.getRecord('policies', input.policyId);
  if (policy === undefined) return RECORD_NOT_FOUND;
  const storedClaim = transaction.getRecord('claims', input.id);
  const claim = applyInput(storedClaim, input, transaction.now);

  const currencyFailure = storedClaim && checkCurrency(transaction, storedClaim, policy);
  if (currencyFailure !== undefined) return currencyFailure;
  const error = validateClaim(claim, policy, transaction.today, formatter);
  if (error !== undefined) return rejectInput(error.message, error.fieldName);
  if (isSameRecord('claims', storedClaim, claim)) return SUCCESS;

  const previousStatus = storedClaim?.status ?? 'draft';
  const editedClaim = getClaimBeforeStatusChange(claim, previousStatus, storedClaim);
  transaction.putRecord('claims', { ...editedClaim, updatedAt: transaction.now });
  if (storedClaim !== undefined) stageStatusEventDates(transaction, storedClaim, editedClaim);
  if (claim.status === previousStatus) return SUCCESS;

  const { status: nextStatus, submittedDate, decisionDate, appealDueDate } = claim;
  const statusInput = { nextStatus, submittedDate, decisionDate, appealDueDate };
  return stageStatusChange(transaction, formatter, claim.id, statusInput);
}

function applyInput(storedClaim: Claim | undefined, input: ClaimInput, now: string): Claim {
  const claim = { createdAt: now, updatedAt: now, ...storedClaim, ...input };
  return {
    ...claim,
    insurerClaimNo: trimToUndefined(claim.insurerClaimNo),
    clinic: trimToUndefined(claim.clinic),
    condition: trimToUndefined(claim.condition),
    decisionDate: isDecidedStatus(claim.status) ? claim.decisionDate : undefined,
  };
}

/**
 * Returns `claim` as it is before a change from `previousStatus`. The dates of a new decision belong
 * to that change, so that undoing it restores the earlier ones.
 */
function getClaimBeforeStatusChange(
  claim: Claim,
  previousStatus: ClaimStatus,
  storedClaim: Claim | undefined,
): Claim {
  if (claim.status === previousStatus) return claim;
  if (claim.status === 'appealed') return { ...claim, status: previousStatus };
  const { decisionDate, appealDueDate } = storedClaim ?? {};
  return { ...claim, status: previousStatus, decisionDate, appealDueDate };
}

/** Refuses a move that would turn the claim's amounts into amounts of another currency. */
function checkCurrency(
  transaction: Transaction,
  storedClaim: Claim,
  policy: Policy,
): CommandFailure | undefined {
  const currency = transaction.getRecord('policies', storedClaim.policyId)?.currency;
  if (currency === policy.currency) return undefined;
  const amounts = [
    storedClaim.deductibleRemainingOverrideCents,
    storedClaim.annualLimitRemainingOverrideCents,
    storedClaim.allowedTotalOverrideCents,
    ...transaction.listChildren('invoiceLines', storedClaim.id).map((line) => line.billedCents),
    ...transaction.listChildren('timelineEvents', storedClaim.id).map((event) => event.amountCents),
  ];
  if (amounts.every((amountCents) => amountCents === undefined)) return undefined;
  const message = `This claim’s amounts are in ${currency}, and that policy uses ${policy.currency}. Choose a policy in ${currency}.`;
  return rejectInput(message, 'policyId');
}
