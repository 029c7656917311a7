import type { PacketSection } from '../../domain/records/claim';

export const PACKET_SECTION_TEXTS: Record<PacketSection, { label: string; description: string }> = {
  summary: { label: 'Summary', description: 'Dates and the amounts in question' },
  lines: { label: 'Invoice lines', description: 'The insurer’s reasons and your questions' },
  math: { label: 'Math', description: 'Your policy terms and every step' },
  timeline: { label: 'Timeline', description: 'Calls, decisions and payments' },
  evidence: { label: 'Evidence list', description: 'Your checklist, without its notes' },
  images: { label: 'Images and PDFs', description: 'Your attachments, as numbered exhibits' },
};
