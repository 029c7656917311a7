import { normalizeLine } from '../lines/normalizeLine';
import type { Claim } from '../records/claim';
import type { InvoiceLine } from '../records/invoiceLine';
import type { TimelineEvent } from '../records/timelineEvent';
import { findLatestStatusChange } from './statusHistory';
import { isPaidOrDenied } from './statusTransitions';
import type { ReplacedLine, StatusUndoState } from './statusUndoState';

export type StatusUndoPlan = {
  /** The id of the `statusChange` event that is undone. */
  eventId: string;
  revertedClaim: Claim;
  revertedLines: InvoiceLine[];
  removedEvents: TimelineEvent[];
};

type ClaimRecords = {
  claim: Claim;
  lines: readonly InvoiceLine[];
  events: readonly TimelineEvent[];
};

/** Reverts the status of `claim` and only those dates that the change set. */
function revertClaim(claim: Claim, undoState: StatusUndoState): Claim {
  const { status, submittedDate, decisionDate, appealDueDate } = undoState.previousClaimValues;
  const revertedClaim = {
    ...claim,
    status,
    submittedDate: status === 'draft' ? submittedDate : claim.submittedDate,
  };
  if (!isPaidOrDenied(claim.status)) return revertedClaim;
  return { ...revertedClaim, decisionDate, appealDueDate };
}

/** A status change sets no `allowedCents`, `reasonCode` or `disputeNote`, so a new one is an edit. */
function isLineEdited(line: InvoiceLine, replacedLine: ReplacedLine): boolean {
  const { appliedDecision, appliedExplanation, previousValues } = replacedLine;
  return (
    line.decision !== appliedDecision ||
    line.explanation !== appliedExplanation ||
    line.allowedCents !== undefined ||
    (line.reasonCode !== undefined && line.reasonCode !== previousValues.reasonCode) ||
    (line.disputeNote !== undefined && line.disputeNote !== previousValues.disputeNote)
  );
}

function revertLine(line: InvoiceLine, { previousValues }: ReplacedLine): InvoiceLine {
  const { claimId, description, billedCents, sortIndex } = line;
  // The billed amount can have been lowered since.
  const allowedCents =
    previousValues.allowedCents && Math.min(previousValues.allowedCents, billedCents);
  const values = { ...previousValues, claimId, description, billedCents, allowedCents };
  return { ...normalizeLine(values), sortIndex };
}

function listRevertedLines(
  lines: readonly InvoiceLine[],
  replacedLines: readonly ReplacedLine[],
): InvoiceLine[] {
  const linesById = new Map(lines.map((line) => [line.id, line]));
  return replacedLines.flatMap((replacedLine) => {
    const line = linesById.get(replacedLine.previousValues.id);
    if (line === undefined || isLineEdited(line, replacedLine)) return [];
    return revertLine(line, replacedLine);
  });
}

/** `event` was created by the change. A `decision` event records the lines that it overturned. */
function isEventRemovable(event: TimelineEvent, areAllLinesReverted: boolean): boolean {
  if (event.contactRef !== undefined || event.dueDate !== undefined) return false;
  return event.type === 'decision' ? areAllLinesReverted : event.summary === '';
}

/**
 * Returns what undoing the claim's latest status change would write, or undefined when it has none.
 * A line or event that the user has added to since the change is kept as it is.
 */
export function planStatusUndo({ claim, lines, events }: ClaimRecords): StatusUndoPlan | undefined {
  const statusEvent = findLatestStatusChange(events);
  if (statusEvent?.undoState === undefined) return undefined;

  const { replacedLines, createdEventIds } = statusEvent.undoState;
  const revertedLines = listRevertedLines(lines, replacedLines);
  const areAllLinesReverted =
    replacedLines.length > 0 && revertedLines.length === replacedLines.length;
  return {
    eventId: statusEvent.id,
    revertedClaim: revertClaim(claim, statusEvent.undoState),
    revertedLines,
    removedEvents: events.filter(
      (event) => createdEventIds.includes(event.id) && isEventRemovable(event, areAllLinesReverted),
    ),
  };
}
