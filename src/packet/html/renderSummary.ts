import { formatCount } from '../../domain/format/formatCount';
import { estimatePendingCovered } from '../../domain/reconciliation/estimates';
import { createFigureFormat, type FigureFormat } from '../../domain/reconciliation/figureFormat';
import { splitUnallowedCents } from '../../domain/reconciliation/getBillBreakdown';
import { isDecidedStatus, type Reconciliation } from '../../domain/reconciliation/reconciliation';
import type { PacketContent } from '../packetContent';
import { html, type Html } from './html';
import { listSummaryRows } from './listSummaryRows';
import { renderAmountRow } from './renderAmountRow';
import { renderFacts } from './renderFacts';

function listRemarks(reconciliation: Reconciliation, { formatCents }: FigureFormat): string[] {
  const remarks: string[] = [];
  const { notAllowedCents } = splitUnallowedCents(reconciliation);
  const estimate = estimatePendingCovered(reconciliation);
  if (!isDecidedStatus(reconciliation.claim.status)) {
    remarks.push('No decision is recorded for this claim yet.');
  } else if (notAllowedCents > 0) {
    remarks.push(`${formatCents(notAllowedCents)} of the bill was not allowed.`);
  }
  if (estimate !== undefined) {
    remarks.push(
      `The expected amount leaves out ${formatCount(estimate.lineCount, 'pending line')}.`,
      `With the pending amount covered, it comes to ${formatCents(estimate.expectedCents)}.`,
    );
  }
  return remarks;
}

export function renderSummary(content: PacketContent): Html {
  const { reconciliation, policy, formatter } = content;
  const format = createFigureFormat(formatter, policy.currency);
  const { formatCents } = format;
  const rows = listSummaryRows(content, format);
  return html`
    <section class="unbroken">
      <h2>${rows.length > 0 ? 'Amounts in question' : 'Amounts'}</h2>
      ${
        rows.length > 0 &&
        html`<div class="highlight">
          <table>
            ${rows.map((row) => renderAmountRow(row, formatCents))}
          </table>
        </div>`
      }
      <div class="figures">
        ${renderFacts([
          ['Billed', formatCents(reconciliation.billedCents)],
          ['Allowed', formatCents(reconciliation.allowedCents)],
          ['Expected', formatCents(reconciliation.expectedCents)],
          ['Paid', formatCents(reconciliation.paidCents)],
        ])}
      </div>
      <p class="remark secondary">${listRemarks(reconciliation, format).join(' ')}</p>
    </section>
  `;
}
