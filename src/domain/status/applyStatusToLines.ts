import { applyLineDecision } from '../lines/applyLineDecision';
import { listPendingLines } from '../lines/listPendingLines';
import { normalizeLine } from '../lines/normalizeLine';
import { isDiscountLine, isDisputedLine } from '../reconciliation/lineTotals';
import { isDecidedStatus } from '../reconciliation/reconciliation';
import type { ClaimStatus } from '../records/claim';
import type { InvoiceLine } from '../records/invoiceLine';
import type { LineDenial, StatusChangeInput } from './statusChangeInput';

export type LineUpdate = { previousLine: InvoiceLine; line: InvoiceLine };

export type CoverableLines = { kind: 'disputed' | 'denied' | 'pending'; lines: InvoiceLine[] };

/** A rejected appeal leaves the earlier decisions as they are, so it denies only pending lines. */
export function listDeniableLines(
  lines: readonly InvoiceLine[],
  status: ClaimStatus,
): InvoiceLine[] {
  if (status === 'appealed') return listPendingLines(lines);
  return lines.filter((line) => !isDiscountLine(line));
}

/** Returns the lines that a payment can cover. After a decision, it overturns that decision. */
export function findCoverableLines(
  lines: readonly InvoiceLine[],
  status: ClaimStatus,
): CoverableLines {
  if (isDecidedStatus(status)) {
    const disputedLines = lines.filter(isDisputedLine);
    if (disputedLines.length > 0) return { kind: 'disputed', lines: disputedLines };
    const deniedLines = lines.filter((line) => !isDiscountLine(line) && line.decision === 'denied');
    if (deniedLines.length > 0) return { kind: 'denied', lines: deniedLines };
  }
  return { kind: 'pending', lines: listPendingLines(lines) };
}

function coverLine(line: InvoiceLine): InvoiceLine {
  const coveredLine = normalizeLine(applyLineDecision(line, { decision: 'covered' }));
  return { ...coveredLine, sortIndex: line.sortIndex };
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

/** Returns the lines that `input` decides, on a claim that currently has `status`. */
export function applyStatusToLines(
  lines: readonly InvoiceLine[],
  status: ClaimStatus,
  input: StatusChangeInput,
): LineUpdate[] {
  const { denial } = input;
  if (input.nextStatus === 'denied' && denial !== undefined) {
    return listDeniableLines(lines, status).map((previousLine) => ({
      previousLine,
      line: denyLine(previousLine, denial),
    }));
  }
  if (input.nextStatus === 'paid' && input.shouldCoverLines) {
    return findCoverableLines(lines, status).lines.map((previousLine) => ({
      previousLine,
      line: coverLine(previousLine),
    }));
  }
  return [];
}
