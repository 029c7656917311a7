import type { Formatter } from '../../domain/format/formatter';
import { createFigureFormat } from '../../domain/reconciliation/figureFormat';
import { applyStatusToClaim } from '../../domain/status/applyStatusToClaim';
import { applyStatusToLines } from '../../domain/status/applyStatusToLines';
import { createStatusUndoState } from '../../domain/status/createStatusUndoState';
import type { StatusChangeInput } from '../../domain/status/statusChangeInput';
import { validateStatusChange } from '../../domain/status/validateStatusChange';
import { type CommandResult, RECORD_NOT_FOUND, rejectInput, SUCCESS } from '../commandResult';
import { checkFreeLimit } from '../entitlement/checkFreeLimit';
import type { Transaction } from '../transaction/transaction';
import { createPaidEvents, createStepEvents } from './createStatusChangeEvents';
import { stageStatusEventOrder } from './stageStatusEventOrder';

/** Checks and stages a status change with its events, payment and line decisions. */
export function stageStatusChange(
  transaction: Transaction,
  formatter: Formatter,
  claimId: string,
  input: StatusChangeInput,
): CommandResult {
  const claim = transaction.getRecord('claims', claimId);
  const policy = claim && transaction.getRecord('policies', claim.policyId);
  if (claim === undefined || policy === undefined) return RECORD_NOT_FOUND;
  const events = transaction.listChildren('timelineEvents', claimId);
  const error = validateStatusChange(claim, events, input, transaction.today);
  if (error !== undefined) return rejectInput(error.message, error.fieldName);
  if (claim.status === 'draft') {
    const limitFailure = checkFreeLimit(transaction, 'additionalSentClaim');
    if (limitFailure !== undefined) return limitFailure;
  }

  const lines = transaction.listChildren('invoiceLines', claimId);
  const lineUpdates = applyStatusToLines(lines, claim.status, input);
  const stepEvents = createStepEvents(transaction, claim, input);
  const { formatCents } = createFigureFormat(formatter, policy.currency);
  const paidEvents = createPaidEvents(transaction, claim, input, lineUpdates, formatCents);
  const createdEvents = [...stepEvents, ...paidEvents];
  const undoState = createStatusUndoState(claim, lineUpdates, createdEvents);

  transaction.putRecord('claims', {
    ...applyStatusToClaim(claim, input),
    updatedAt: transaction.now,
  });
  for (const { line } of lineUpdates) transaction.putRecord('invoiceLines', line);
  for (const event of createdEvents) {
    const isLastStep = event === stepEvents.at(-1);
    transaction.putRecord('timelineEvents', isLastStep ? { ...event, undoState } : event);
  }
  stageStatusEventOrder(transaction, claimId);
  return SUCCESS;
}
