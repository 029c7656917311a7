import { type EvidenceAttachment, listEvidenceAttachments } from '../evidence/evidenceAttachments';
import { MAX_PACKET_IMAGE_COUNT } from '../inputLimits';
import { type Claim, type PacketOptions, packetSectionSchema } from '../records/claim';
import type { EvidenceItem } from '../records/evidenceItem';

const DEFAULT_PACKET_OPTIONS: PacketOptions = {
  coverNote: '',
  sections: packetSectionSchema.options,
  excludedEventIds: [],
  excludedAttachmentUris: [],
};

export const NO_LINES_MESSAGE =
  'A packet needs at least one invoice line. Add the lines from the vet’s invoice first.';

export function getPacketOptions(claim: Claim): PacketOptions {
  return claim.packetOptions ?? DEFAULT_PACKET_OPTIONS;
}

export function listIncludedAttachments(
  evidenceItems: readonly EvidenceItem[],
  options: PacketOptions,
): EvidenceAttachment[] {
  if (!options.sections.includes('images')) return [];
  return listEvidenceAttachments(evidenceItems).filter(
    ({ uri }) => !options.excludedAttachmentUris.includes(uri),
  );
}

/** Returns the reason, for the user, why no packet can be made, or undefined when one can. */
export function findPacketProblem(
  lineCount: number,
  evidenceItems: readonly EvidenceItem[],
  options: PacketOptions,
): string | undefined {
  if (lineCount === 0) return NO_LINES_MESSAGE;
  if (options.sections.length === 0 && options.coverNote.trim() === '') {
    return 'Choose at least one section for the packet.';
  }
  const imageCount = listIncludedAttachments(evidenceItems, options).filter(
    ({ kind }) => kind === 'image',
  ).length;
  if (imageCount > MAX_PACKET_IMAGE_COUNT) {
    const excessCount = imageCount - MAX_PACKET_IMAGE_COUNT;
    return `A packet holds up to ${MAX_PACKET_IMAGE_COUNT} images and ${imageCount} are chosen. Leave out ${excessCount} or more.`;
  }
  return undefined;
}
