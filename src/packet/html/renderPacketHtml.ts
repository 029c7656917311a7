import type { PacketSection } from '../../domain/records/claim';
import type { PacketContent } from '../packetContent';
import { getPacketStyles } from './getPacketStyles';
import { html, type Html } from './html';
import { renderEvidence } from './renderEvidence';
import { renderExhibitIndex } from './renderExhibitIndex';
import { renderHeader } from './renderHeader';
import { renderLines } from './renderLines';
import { renderMath } from './renderMath';
import { renderSummary } from './renderSummary';
import { renderTimeline } from './renderTimeline';

function renderCoverNote({ options }: PacketContent): Html | undefined {
  const coverNote = options.coverNote.trim();
  if (coverNote === '') return undefined;
  return html`<h2>Note from the owner</h2>
    <p class="text">${coverNote}</p>`;
}

/** Returns the pages that precede the exhibits. The document loads nothing and runs no script. */
export function renderPacketHtml(content: PacketContent): string {
  const hasSection = (section: PacketSection): boolean =>
    content.options.sections.includes(section);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Appeal packet</title>
        ${getPacketStyles(content.layout)}
      </head>
      <body>
        ${renderHeader(content)} ${hasSection('summary') && renderSummary(content)}
        ${renderCoverNote(content)} ${hasSection('lines') && renderLines(content)}
        ${hasSection('math') && renderMath(content)}
        ${hasSection('timeline') && renderTimeline(content)}
        ${hasSection('evidence') && renderEvidence(content)} ${renderExhibitIndex(content)}
      </body>
    </html>`.markup;
}
