import { createLabelSchema, optionalNoteSchema } from '../input/textSchemas';
import { evidenceItemSchema } from '../records/evidenceItem';
import type { z } from '../zod';

/** The fields of an evidence item that the user edits. Validates both the form and the command. */
export const evidenceInputSchema = evidenceItemSchema
  .pick({ owner: true, dueDate: true, done: true, imageUris: true, pdfAttachments: true })
  .extend({
    title: createLabelSchema('Enter a title for this item'),
    notes: optionalNoteSchema.optional(),
  });

export type EvidenceInput = z.input<typeof evidenceInputSchema>;
