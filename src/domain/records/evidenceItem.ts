import { z } from '../zod';
import {
  attachmentUriSchema,
  calendarDateSchema,
  idSchema,
  labelSchema,
  noteSchema,
  sortIndexSchema,
} from './valueSchemas';

export const evidenceOwnerSchema = z.enum(['me', 'clinic', 'insurer', 'other']);

const pdfAttachmentSchema = z.object({ uri: attachmentUriSchema, name: labelSchema });

export const evidenceItemSchema = z.object({
  id: idSchema,
  claimId: idSchema,
  sortIndex: sortIndexSchema,
  title: labelSchema.min(1),
  owner: evidenceOwnerSchema,
  dueDate: calendarDateSchema.optional(),
  done: z.boolean(),
  notes: noteSchema.optional(),
  imageUris: z.array(attachmentUriSchema),
  pdfAttachments: z.array(pdfAttachmentSchema),
});

export type EvidenceOwner = z.infer<typeof evidenceOwnerSchema>;
export type PdfAttachment = z.infer<typeof pdfAttachmentSchema>;
export type EvidenceItem = z.infer<typeof evidenceItemSchema>;
