import type { EvidenceAttachment } from '../../domain/evidence/evidenceAttachments';
import { formatCount } from '../../domain/format/formatCount';
import { ATTACHMENT_FAILURE_LABELS } from '../../domain/packet/exhibit';
import type { PacketContent } from '../packetContent';
import { html, type Html } from './html';

/** An image's name holds its position, which would reveal that an earlier image was left out. */
function renderTitle({ evidenceTitle, kind, name }: EvidenceAttachment): Html {
  return html`${evidenceTitle} <span class="secondary">${kind === 'pdf' ? name : 'Image'}</span>`;
}

export function renderExhibitIndex({
  exhibits,
  failedAttachments,
}: PacketContent): Html | undefined {
  if (exhibits.length === 0 && failedAttachments.length === 0) return undefined;
  const exhibitRows = exhibits.map(
    ({ attachment, exhibitNumber, pageCount }) => html`
      <tbody>
        <tr>
          <td class="narrow"><b>Exhibit ${exhibitNumber}</b></td>
          <td>${renderTitle(attachment)}</td>
          <td class="amount">${formatCount(pageCount, 'page')}</td>
        </tr>
      </tbody>
    `,
  );
  const failureRows = failedAttachments.map(
    ({ attachment, reason }) => html`
      <tbody>
        <tr>
          <td class="narrow"><b>Not attached</b></td>
          <td colspan="2">
            ${renderTitle(attachment)}
            <p class="secondary">${ATTACHMENT_FAILURE_LABELS[reason]}.</p>
          </td>
        </tr>
      </tbody>
    `,
  );
  return html`<h2>Exhibits</h2>
    <table class="headless">
      ${exhibitRows}${failureRows}
    </table>`;
}
