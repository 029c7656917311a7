import { normalizeLine } from '../lines/normalizeLine';
import { isDiscountLine } from '../reconciliation/lineTotals';
import type { ClaimStatus } from '../records/claim';
import type { InvoiceLine } from '../records/invoiceLine';
import type { LineDenial, StatusChangeInput } from './statusChangeInput';
import type { ReplacedLine } from './statusUndoState';

export type LineUpdate = { line: InvoiceLine; replacedLine: ReplacedLine };

export function listPendingLines(lines: readonly InvoiceLine[]): InvoiceLine[] {
  return lines.filter((line) => !isDiscountLine(line) && line.decision === 'pending');
}

/** A rejected appeal leaves the earlier decisions as they are, so it denies only pending lines. */
export function listDeniableLines(
  lines: readonly InvoiceLine[],
  status: ClaimStatus,
): InvoiceLine[] {
  if (status === 'appealed') return listPendingLines(lines);
  return lines.filter((line) => !isDiscountLine(line));
}

function denyLine(line: InvoiceLine, denial: LineDenial): InvoiceLine {
  const deniedLine: InvoiceLine = {
    ...line,
    decision: 'denied',
    allowedCents: undefined,
    isDisputed: denial.isDisputed || line.isDisputed,
  };
  const hasOwnDenialReason = line.decision === 'denied' && line.explanation !== undefined;
  if (hasOwnDenialReason) return deniedLine;
  return { ...deniedLine, explanation: denial.explanation?.trim() || line.explanation };
}

function createLineUpdate(previousLine: InvoiceLine, line: InvoiceLine): LineUpdate {
  const { id, decision, allowedCents, explanation, isDisputed } = previousLine;
  const previousValues = { id, decision, allowedCents, explanation, isDisputed };
  return {
    line,
    replacedLine: {
      appliedDecision: line.decision,
      appliedExplanation: line.explanation,
      previousValues,
    },
  };
}

/** Returns the lines that `input` decides, on a claim that currently has `status`. */
export function applyStatusToLines(
  lines: readonly InvoiceLine[],
  status: ClaimStatus,
  input: StatusChangeInput,
): LineUpdate[] {
  const { denial } = input;
  if (input.nextStatus === 'denied' && denial !== undefined) {
    return listDeniableLines(lines, status).map((line) =>
      createLineUpdate(line, denyLine(line, denial)),
    );
  }
  if (input.nextStatus === 'paid' && input.shouldCoverPendingLines) {
    return listPendingLines(lines).map((line) =>
      createLineUpdate(line, { ...line, decision: 'covered', allowedCents: undefined }),
    );
  }
  return [];
}

/** Reverts `line`, unless the user has changed its decision or explanation since the status change. */
export function revertLine(line: InvoiceLine, replacedLine: ReplacedLine): InvoiceLine {
  const { appliedDecision, appliedExplanation } = replacedLine;
  if (line.decision !== appliedDecision || line.explanation !== appliedExplanation) return line;
  const { decision, allowedCents, explanation, isDisputed } = replacedLine.previousValues;
  const revertedLine = normalizeLine({
    ...line,
    decision,
    // The billed amount can have been lowered since.
    allowedCents: allowedCents === undefined ? undefined : Math.min(allowedCents, line.billedCents),
    explanation,
    isDisputed,
  });
  return { ...revertedLine, sortIndex: line.sortIndex };
}
