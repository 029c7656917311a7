import type { Claim } from '../records/claim';
import type { TimelineEvent } from '../records/timelineEvent';
import type { LineUpdate } from './applyStatusToLines';
import type { ReplacedLine, StatusUndoState } from './statusUndoState';

function toReplacedLine({ previousLine, line }: LineUpdate): ReplacedLine {
  const { id, decision, allowedCents, reasonCode, explanation, isDisputed, disputeNote } =
    previousLine;
  return {
    appliedDecision: line.decision,
    appliedExplanation: line.explanation,
    previousValues: {
      id,
      decision,
      allowedCents,
      reasonCode,
      explanation,
      isDisputed,
      disputeNote,
    },
  };
}

export function createStatusUndoState(
  previousClaim: Claim,
  lineUpdates: readonly LineUpdate[],
  createdEvents: readonly TimelineEvent[],
): StatusUndoState {
  const { status, submittedDate, decisionDate, appealDueDate } = previousClaim;
  return {
    previousClaimValues: { status, submittedDate, decisionDate, appealDueDate },
    replacedLines: lineUpdates.map(toReplacedLine),
    createdEventIds: createdEvents.map(({ id }) => id),
  };
}
