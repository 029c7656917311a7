import { describeLineReason } from '../../domain/lines/describeLineReason';
import { getDecisionLabel } from '../../domain/lines/getDecisionLabel';
import { createFigureFormat, type FigureFormat } from '../../domain/reconciliation/figureFormat';
import { getAllowedCentsByLineId } from '../../domain/reconciliation/getAllowedCentsByLineId';
import { isDiscountLine, isDisputedLine } from '../../domain/reconciliation/lineTotals';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import type { InvoiceLine } from '../../domain/records/invoiceLine';
import type { PacketContent } from '../packetContent';
import { html, type Html } from './html';

function renderNotes(line: InvoiceLine): Html | undefined {
  const reason = describeLineReason(line);
  const isDisputed = isDisputedLine(line);
  if (reason === '' && !isDisputed) return undefined;
  return html`
    <tr class="notes">
      <td></td>
      <td colspan="4">
        ${reason !== '' && html`<p><b>Insurer’s reason:</b> <span class="text">${reason}</span></p>`}
        ${isDisputed && html`<p class="disputed"><b>Questioned by the owner${line.disputeNote && ':'}</b> <span class="text">${line.disputeNote}</span></p>`}
      </td>
    </tr>
  `;
}

/** Explains an allowed column that a reader could not otherwise reproduce. */
function describeAllowedColumn(
  { claim, lineTotals }: Reconciliation,
  { formatCents }: FigureFormat,
): string | undefined {
  if (claim.allowedTotalOverrideCents !== undefined) {
    return 'The allowed total is the insurer’s figure, not a sum of the lines.';
  }
  const { proratedDiscountCents, allowedChargeCents, chargeCents } = lineTotals;
  if (proratedDiscountCents === 0 || allowedChargeCents === chargeCents) return undefined;
  return `A discount counts in the same share as the charges are allowed: ${formatCents(proratedDiscountCents)} × ${formatCents(allowedChargeCents)} allowed ÷ ${formatCents(chargeCents)} charged.`;
}

export function renderLines({
  lines,
  claim,
  policy,
  reconciliation,
  formatter,
}: PacketContent): Html {
  const format = createFigureFormat(formatter, policy.currency);
  const { formatCents } = format;
  const remark = describeAllowedColumn(reconciliation, format);
  const allowedCentsByLineId = getAllowedCentsByLineId(lines);
  const hasAllowedTotal = claim.allowedTotalOverrideCents !== undefined;

  const rows = lines.map((line, lineIndex) => {
    const isUndecided = isDiscountLine(line) ? hasAllowedTotal : line.decision === 'pending';
    return html`
      <tbody>
        <tr>
          <td class="narrow">${lineIndex + 1}</td>
          <td>${line.description}</td>
          <td class="narrow">${getDecisionLabel(line, hasAllowedTotal)}</td>
          <td class="amount">${formatCents(line.billedCents)}</td>
          <td class="amount">
            ${isUndecided ? '–' : formatCents(allowedCentsByLineId.get(line.id) ?? 0)}
          </td>
        </tr>
        ${renderNotes(line)}
      </tbody>
    `;
  });

  return html`
    <h2>Invoice lines and the insurer’s decisions</h2>
    <table>
      <thead>
        <tr>
          <th class="narrow">No.</th>
          <th>Description</th>
          <th>Decision</th>
          <th class="amount">Billed</th>
          <th class="amount">Allowed</th>
        </tr>
      </thead>
      ${rows}
      <tbody class="total">
        <tr>
          <td></td>
          <td colspan="2">Total</td>
          <td class="amount">${formatCents(reconciliation.billedCents)}</td>
          <td class="amount">${formatCents(reconciliation.allowedCents)}</td>
        </tr>
      </tbody>
    </table>
    ${remark && html`<p class="remark secondary">${remark}</p>`}
  `;
}
