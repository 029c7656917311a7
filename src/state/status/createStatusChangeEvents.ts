import type { FormatCents } from '../../domain/format/formatter';
import { describeDecisionChanges } from '../../domain/lines/describeDecisionChanges';
import type { Claim } from '../../domain/records/claim';
import type { TimelineEvent } from '../../domain/records/timelineEvent';
import type { LineUpdate } from '../../domain/status/applyStatusToLines';
import { listStatusSteps } from '../../domain/status/listStatusSteps';
import type { StatusChangeInput } from '../../domain/status/statusChangeInput';
import { findLatestStatusChange } from '../../domain/status/statusHistory';
import { toEventInstant } from '../../domain/timeline/toEventInstant';
import type { Transaction } from '../transaction/transaction';

/** Returns one `statusChange` event for each step of the change. */
export function createStepEvents(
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

/** Returns the payment of a change to `paid`, and the record of the decisions that it overturns. */
export function createPaidEvents(
  transaction: Transaction,
  claim: Claim,
  input: StatusChangeInput,
  lineUpdates: LineUpdate[],
  formatCents: FormatCents,
): TimelineEvent[] {
  const { nextStatus, paidCents = 0, payee, decisionDate = transaction.today } = input;
  if (nextStatus !== 'paid') return [];

  const at = toEventInstant(decisionDate, transaction.now);
  const sharedValues = { claimId: claim.id, at, summary: '', done: false };
  const events: TimelineEvent[] = describeDecisionChanges(lineUpdates, formatCents).map(
    (summary) => ({ ...sharedValues, id: transaction.createId(), type: 'decision', summary }),
  );
  if (paidCents !== 0) {
    const id = transaction.createId();
    events.push({ ...sharedValues, id, type: 'payment', amountCents: paidCents, payee });
  }
  return events;
}
