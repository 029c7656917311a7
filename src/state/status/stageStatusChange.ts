import type { Claim } from '../../domain/records/claim';
import type { TimelineEvent } from '../../domain/records/timelineEvent';
import { applyStatusToClaim } from '../../domain/status/applyStatusToClaim';
import { applyStatusToLines } from '../../domain/status/applyStatusToLines';
import { listStatusSteps } from '../../domain/status/listStatusSteps';
import type { StatusChangeInput } from '../../domain/status/statusChangeInput';
import { findLatestStatusChange } from '../../domain/status/statusHistory';
import type { StatusUndoState } from '../../domain/status/statusUndoState';
import { validateStatusChange } from '../../domain/status/validateStatusChange';
import { toEventInstant } from '../../domain/timeline/toEventInstant';
import type { CommandResult } from '../commandResult';
import { RECORD_NOT_FOUND, rejectInput, SUCCESS } from '../commandResults';
import { checkFreeLimit } from '../entitlement/checkFreeLimit';
import type { Transaction } from '../transaction/transaction';

function createStatusEvents(
  transaction: Transaction,
  claim: Claim,
  input: StatusChangeInput,
): TimelineEvent[] {
  const latestEvent = findLatestStatusChange(transaction.listChildren('timelineEvents', claim.id));
  const firstIndex = (latestEvent?.statusIndex ?? -1) + 1;
  return listStatusSteps(claim, input, transaction.today).map((step, stepIndex) => ({
    id: transaction.createId(),
    claimId: claim.id,
    type: 'statusChange',
    at: toEventInstant(step.date, transaction.now),
    summary: '',
    done: false,
    previousStatus: step.previousStatus,
    nextStatus: step.nextStatus,
    statusIndex: firstIndex + stepIndex,
  }));
}

function createPaymentEvent(
  transaction: Transaction,
  claim: Claim,
  { nextStatus, paidCents, payee, decisionDate = transaction.today }: StatusChangeInput,
): TimelineEvent | undefined {
  if (nextStatus !== 'paid' || paidCents === undefined || paidCents === 0) return undefined;
  return {
    id: transaction.createId(),
    claimId: claim.id,
    type: 'payment',
    at: toEventInstant(decisionDate, transaction.now),
    summary: '',
    done: false,
    amountCents: paidCents,
    payee,
  };
}

/** Checks and stages a status change with its events, payment and line decisions. */
export function stageStatusChange(
  transaction: Transaction,
  claimId: string,
  input: StatusChangeInput,
): CommandResult {
  const claim = transaction.getRecord('claims', claimId);
  if (claim === undefined) return RECORD_NOT_FOUND;
  const events = transaction.listChildren('timelineEvents', claimId);
  const error = validateStatusChange(claim, events, input, transaction.today);
  if (error !== undefined) return rejectInput(error.message, error.fieldName);
  if (claim.status === 'draft') {
    const limitFailure = checkFreeLimit(transaction, 'additionalSentClaim');
    if (limitFailure !== undefined) return limitFailure;
  }

  const lines = transaction.listChildren('invoiceLines', claimId);
  const lineUpdates = applyStatusToLines(lines, claim.status, input);
  const statusEvents = createStatusEvents(transaction, claim, input);
  const paymentEvent = createPaymentEvent(transaction, claim, input);
  const createdEvents = paymentEvent ? [...statusEvents, paymentEvent] : statusEvents;
  const { status, submittedDate, decisionDate, appealDueDate } = claim;
  const undoState: StatusUndoState = {
    previousClaimValues: { status, submittedDate, decisionDate, appealDueDate },
    replacedLines: lineUpdates.map((update) => update.replacedLine),
    createdEventIds: createdEvents.map((event) => event.id),
  };

  transaction.putRecord('claims', {
    ...applyStatusToClaim(claim, input),
    updatedAt: transaction.now,
  });
  for (const update of lineUpdates) transaction.putRecord('invoiceLines', update.line);
  for (const event of createdEvents) {
    const isLastStep = event === statusEvents.at(-1);
    transaction.putRecord('timelineEvents', isLastStep ? { ...event, undoState } : event);
  }
  return SUCCESS;
}
