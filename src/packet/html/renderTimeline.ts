import { joinDetails } from '../../domain/format/joinDetails';
import type { TimelineEvent } from '../../domain/records/timelineEvent';
import { describeEvent } from '../../domain/timeline/describeEvent';
import { sortEvents } from '../../domain/timeline/sortEvents';
import type { PacketContent } from '../packetContent';
import { html, type Html } from './html';

function renderEvent(event: TimelineEvent, { policy, formatter }: PacketContent): Html {
  const { title, date, time, details, body, amountCents } = describeEvent(event, formatter);
  const dueLabel = event.type === 'followUp' ? 'Due' : 'Follow-up due';
  const dueText =
    event.dueDate &&
    `${dueLabel} ${formatter.formatDate(event.dueDate)}${event.done ? ', done' : ''}`;
  return html`
    <tbody>
      <tr>
        <td class="narrow">${formatter.formatDate(date)}</td>
        <td colspan="${amountCents === undefined ? 2 : 1}">
          <b class="text">${title}</b>
          <span class="secondary">${joinDetails(time, details, dueText)}</span>
          <p class="text">${body}</p>
        </td>
        ${amountCents !== undefined && html`<td class="amount">${formatter.formatMoney(amountCents, policy.currency)}</td>`}
      </tr>
    </tbody>
  `;
}

export function renderTimeline(content: PacketContent): Html | undefined {
  const { excludedEventIds } = content.options;
  const events = sortEvents(content.events.filter(({ id }) => !excludedEventIds.includes(id)));
  if (events.length === 0) return undefined;
  return html`
    <h2>Timeline</h2>
    <table>
      <thead>
        <tr>
          <th>Date</th>
          <th colspan="2">Event</th>
        </tr>
      </thead>
      ${events.map((event) => renderEvent(event, content))}
    </table>
  `;
}
