import { createLabelSchema, optionalNoteSchema } from '../input/textSchemas';
import { evidenceItemSchema } from '../records/evidenceItem';
import type { z } from '../zod';

/** The fields of an evidence item that the user edits. Validates both the form and the command. */
export const evidenceInputSchema = evidenceItemSchema
  .pick({ owner: true, dueDate: true, done: true, imageUris: true, pdfAttachments: true })
  .extend({
    title: createLabelSchema('Enter what you need, such as “Letter from the vet”'),
    notes: optionalNoteSchema.optional(),
  });

export type EvidenceInput = z.input<typeof evidenceInputSchema>;
