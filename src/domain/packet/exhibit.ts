import type { EvidenceAttachment } from '../evidence/evidenceAttachments';

export type Exhibit = { attachment: EvidenceAttachment; exhibitNumber: number; pageCount: number };

export type AttachmentFailureReason = 'missing' | 'encrypted' | 'hiddenLayer' | 'unreadable';

/** An attachment that the user chose and that the packet cannot hold. */
export type FailedAttachment = { attachment: EvidenceAttachment; reason: AttachmentFailureReason };

export const ATTACHMENT_FAILURE_LABELS: Record<AttachmentFailureReason, string> = {
  missing: 'The file is missing',
  encrypted: 'The file is password-protected',
  hiddenLayer: 'The file has hidden layers',
  unreadable: 'The file could not be read',
};
