import type { FormatCents } from '../../domain/format/formatter';
import { html, type Html } from './html';

export type AmountRow = { label: string; detail?: string; amountCents: number; isTotal?: boolean };

export function renderAmountRow(
  { label, detail, amountCents, isTotal }: AmountRow,
  formatCents: FormatCents,
): Html {
  return html`<tbody class="${isTotal === true && 'total'}">
    <tr>
      <td>${label} ${detail && html`<p class="secondary">${detail}</p>`}</td>
      <td class="amount">${formatCents(amountCents)}</td>
    </tr>
  </tbody>`;
}
