import {
  type EvidenceAttachment,
  listEvidenceAttachments,
} from '../../domain/evidence/evidenceAttachments';
import { getPacketOptions } from '../../domain/packet/packetOptions';
import { type PacketSection, packetSectionSchema } from '../../domain/records/claim';
import type { TimelineEvent } from '../../domain/records/timelineEvent';
import { sortEvents } from '../../domain/timeline/sortEvents';
import type { PacketRecords } from '../../state/packet/packetRecordsAtom';

export type PacketChoice =
  | { kind: 'section'; key: PacketSection }
  | { kind: 'event'; key: string; event: TimelineEvent }
  | { kind: 'exhibit'; key: string; attachment: EvidenceAttachment };

export type PacketChoiceGroup = { key: string; title: string; data: PacketChoice[]; note?: string };

/** Returns what the user can include or leave out. A section that is off hides its own choices. */
export function listPacketChoices({
  claim,
  events,
  evidenceItems,
}: PacketRecords): PacketChoiceGroup[] {
  const { sections, excludedEventIds } = getPacketOptions(claim);
  const groups: PacketChoiceGroup[] = [
    {
      key: 'sections',
      title: 'Sections',
      data: packetSectionSchema.options.map((key) => ({ kind: 'section', key })),
    },
  ];
  if (sections.includes('timeline')) {
    const isPaymentExcluded = events.some(
      ({ id, type }) => type === 'payment' && excludedEventIds.includes(id),
    );
    groups.push({
      key: 'events',
      title: 'Events to include',
      data: sortEvents(events).map((event) => ({ kind: 'event', key: event.id, event })),
      note: isPaymentExcluded
        ? 'A payment that you leave out still counts in the amount paid.'
        : undefined,
    });
  }
  if (sections.includes('images')) {
    groups.push({
      key: 'exhibits',
      title: 'Exhibits to include',
      data: listEvidenceAttachments(evidenceItems).map((attachment) => ({
        kind: 'exhibit',
        key: attachment.uri,
        attachment,
      })),
    });
  }
  return groups.filter(({ data }) => data.length > 0);
}
