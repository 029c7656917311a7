import { formatCount } from '../format/formatCount';
import type { Formatter } from '../format/formatter';
import { CLAIM_STATUS_LABELS } from '../format/labels';
import type { TimelineEvent } from '../records/timelineEvent';
import type { StatusUndoState } from './statusUndoState';

/** Says what undoing a status change takes back. `events` are those of its claim. */
export function describeStatusUndo(
  undoState: StatusUndoState,
  events: readonly TimelineEvent[],
  formatter: Formatter,
  currency: string,
): string {
  const { previousClaimValues, createdEventIds, replacedLines } = undoState;
  const sentences = [`The claim goes back to ${CLAIM_STATUS_LABELS[previousClaimValues.status]}.`];
  for (const { id, amountCents } of events) {
    if (amountCents === undefined || !createdEventIds.includes(id)) continue;
    sentences.push(
      `The ${formatter.formatMoney(amountCents, currency)} payment entered with this change is removed.`,
    );
  }
  if (replacedLines.length > 0) {
    sentences.push(
      `What it decided for ${formatCount(replacedLines.length, 'invoice line')} is undone too.`,
    );
  }
  return sentences.join(' ');
}
