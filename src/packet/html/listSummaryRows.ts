import { formatCount } from '../../domain/format/formatCount';
import {
  estimateDisputedCovered,
  estimatePendingCovered,
} from '../../domain/reconciliation/estimates';
import type { FigureFormat } from '../../domain/reconciliation/figureFormat';
import { isDisputedLine } from '../../domain/reconciliation/lineTotals';
import type { PacketContent } from '../packetContent';
import type { AmountRow } from './renderAmountRow';

const MAX_NAMED_LINE_COUNT = 4;

function describeDifference(
  { reconciliation }: PacketContent,
  { formatCents }: FigureFormat,
): AmountRow | undefined {
  const { isFlagged, diffCents, expectedCents, paidCents } = reconciliation;
  if (!isFlagged) return undefined;
  // The excess can be the payment for lines whose decision is not entered yet.
  if (diffCents > 0 && estimatePendingCovered(reconciliation) !== undefined) return undefined;
  return {
    label: diffCents < 0 ? 'Paid less than expected' : 'Paid more than expected',
    detail: `The recorded decisions and policy terms give ${formatCents(expectedCents)}, and ${formatCents(paidCents)} was paid.`,
    amountCents: -diffCents,
  };
}

/** Returns `: Exam (no. 1)`, or an empty string when the user left out the line table. */
function formatDisputedLineNames({ lines, options }: PacketContent): string {
  if (!options.sections.includes('lines')) return '';
  const names = lines.flatMap((line, lineIndex) =>
    isDisputedLine(line) ? `${line.description} (no. ${lineIndex + 1})` : [],
  );
  return names.length > MAX_NAMED_LINE_COUNT
    ? ', each marked in the line table'
    : `: ${names.join('; ')}`;
}

function describeDisputedLines(
  content: PacketContent,
  { formatCents }: FigureFormat,
): AmountRow | undefined {
  const { allowedCents, expectedCents } = content.reconciliation;
  const estimate = estimateDisputedCovered(content.reconciliation);
  if (estimate === undefined) return undefined;
  const expectedChange =
    estimate.additionalCents > 0
      ? `from ${formatCents(expectedCents)} to ${formatCents(estimate.expectedCents)}`
      : `stays at ${formatCents(expectedCents)}`;
  return {
    label: `The decision on ${formatCount(estimate.lineCount, 'invoice line')}${formatDisputedLineNames(content)}`,
    detail: `If covered in full, the allowed amount goes from ${formatCents(allowedCents)} to ${formatCents(estimate.allowedCents)}, and the expected amount ${expectedChange}.`,
    amountCents: estimate.additionalCents,
  };
}

/** Returns the payment difference and the disputed lines, with their total when both exist. */
export function listSummaryRows(content: PacketContent, format: FigureFormat): AmountRow[] {
  const difference = describeDifference(content, format);
  const disputedLines = describeDisputedLines(content, format);
  const rows = [difference, disputedLines].filter((row) => row !== undefined);
  if (difference === undefined || disputedLines === undefined) return rows;
  const amountCents = difference.amountCents + disputedLines.amountCents;
  return [...rows, { label: 'Total in question', amountCents, isTotal: true }];
}
