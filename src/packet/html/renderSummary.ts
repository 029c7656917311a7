import { formatCount } from '../../domain/format/formatCount';
import {
  estimateDisputedCovered,
  estimatePendingCovered,
} from '../../domain/reconciliation/estimates';
import { createFigureFormat, type FigureFormat } from '../../domain/reconciliation/figureFormat';
import { isDisputedLine } from '../../domain/reconciliation/lineTotals';
import { isDecidedStatus, type Reconciliation } from '../../domain/reconciliation/reconciliation';
import type { PacketContent } from '../packetContent';
import { html, type Html } from './html';

function describeDifference(
  { claim, diffCents }: Reconciliation,
  { formatCents }: FigureFormat,
): string {
  if (!isDecidedStatus(claim.status)) return 'No decision is recorded for this claim yet.';
  const basis = 'the amount calculated from the recorded decisions and policy terms';
  if (diffCents === 0) return `The amount paid equals ${basis}.`;
  return `The amount paid is ${formatCents(Math.abs(diffCents))} ${diffCents < 0 ? 'less' : 'more'} than ${basis}.`;
}

/** ` (no. 1, 8)`, or an empty string when the packet has no line table to refer to. */
function formatDisputedLineNumbers({ lines, options }: PacketContent): string {
  if (!options.sections.includes('lines')) return '';
  const lineNumbers = lines.flatMap((line, lineIndex) =>
    isDisputedLine(line) ? lineIndex + 1 : [],
  );
  return ` (no. ${lineNumbers.join(', ')})`;
}

function describeDisputedLines(
  content: PacketContent,
  { formatCents }: FigureFormat,
): string | undefined {
  const { reconciliation } = content;
  const estimate = estimateDisputedCovered(reconciliation);
  if (estimate === undefined) return undefined;
  const notAllowed = formatCents(reconciliation.lineTotals.disputedChargeCents);
  const change =
    estimate.additionalCents > 0 ? `${formatCents(estimate.additionalCents)} more` : 'no more';
  return (
    `The owner questions the decision on ${formatCount(estimate.lineCount, 'invoice line')}${formatDisputedLineNumbers(content)}, where ${notAllowed} was not allowed. ` +
    `With that amount covered, the same calculation gives ${formatCents(estimate.expectedCents)}, which is ${change} than expected now.`
  );
}

function describePendingLines(
  reconciliation: Reconciliation,
  { formatCents }: FigureFormat,
): string | undefined {
  const estimate = estimatePendingCovered(reconciliation);
  if (estimate === undefined) return undefined;
  return (
    `The expected amount leaves out ${formatCount(estimate.lineCount, 'pending line')}. ` +
    `With the pending amount covered, it comes to ${formatCents(estimate.expectedCents)}.`
  );
}

export function renderSummary(content: PacketContent): Html {
  const { reconciliation, policy, formatter } = content;
  const format = createFigureFormat(formatter, policy.currency);
  const figures: [label: string, amountCents: number][] = [
    ['Billed', reconciliation.billedCents],
    ['Allowed', reconciliation.allowedCents],
    ['Expected', reconciliation.expectedCents],
    ['Paid', reconciliation.paidCents],
  ];
  if (isDecidedStatus(reconciliation.claim.status))
    figures.push(['Difference', reconciliation.diffCents]);
  const statements = [
    describeDifference(reconciliation, format),
    describeDisputedLines(content, format),
    describePendingLines(reconciliation, format),
  ].filter((statement) => statement !== undefined);

  return html`
    <h2>Amounts in question</h2>
    <dl class="figures">
      ${figures.map(
        ([label, amountCents]) =>
          html`<div>
            <dt>${label}</dt>
            <dd class="${amountCents < 0 && 'negative'}">${format.formatCents(amountCents)}</dd>
          </div>`,
      )}
    </dl>
    ${statements.map((statement) => html`<p class="remark">${statement}</p>`)}
  `;
}
