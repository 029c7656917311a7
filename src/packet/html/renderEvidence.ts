import type { Formatter } from '../../domain/format/formatter';
import { EVIDENCE_OWNER_LABELS } from '../../domain/format/labels';
import type { Exhibit } from '../../domain/packet/exhibit';
import type { EvidenceItem } from '../../domain/records/evidenceItem';
import type { PacketContent } from '../packetContent';
import { html, type Html } from './html';

function describeState(item: EvidenceItem, formatter: Formatter): string {
  if (item.done) return 'Collected';
  return item.dueDate ? `Outstanding, due ${formatter.formatDate(item.dueDate)}` : 'Outstanding';
}

/** An item's exhibits are numbered consecutively, so they form one range. */
function formatExhibitRange(item: EvidenceItem, exhibits: readonly Exhibit[]): string {
  const numbers = exhibits
    .filter(({ attachment }) => attachment.evidenceItemId === item.id)
    .map(({ exhibitNumber }) => exhibitNumber);
  if (numbers.length === 0) return '–';
  return numbers.length === 1 ? String(numbers[0]) : `${numbers[0]}–${numbers[numbers.length - 1]}`;
}

/** An item's notes are never printed: the user cannot leave them out one by one. */
export function renderEvidence({
  evidenceItems,
  exhibits,
  formatter,
}: PacketContent): Html | undefined {
  if (evidenceItems.length === 0) return undefined;
  const hasExhibits = exhibits.length > 0;
  const rows = evidenceItems.map(
    (item) => html`
      <tbody>
        <tr>
          <td>${item.title}</td>
          <td class="narrow">
            ${item.owner === 'me' ? 'Pet owner' : EVIDENCE_OWNER_LABELS[item.owner]}
          </td>
          <td class="narrow">${describeState(item, formatter)}</td>
          ${hasExhibits && html`<td class="amount">${formatExhibitRange(item, exhibits)}</td>`}
        </tr>
      </tbody>
    `,
  );
  return html`
    <h2>Evidence list</h2>
    <table>
      <thead>
        <tr>
          <th>Item</th>
          <th>From</th>
          <th>Status</th>
          ${hasExhibits && html`<th class="amount">Exhibit</th>`}
        </tr>
      </thead>
      ${rows}
    </table>
  `;
}
