import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../inputLimits';
import { evidenceItemSchema } from '../records/evidenceItem';
import { z } from '../zod';

/** The fields of an evidence item that the user edits. Validates both the form and the command. */
export const evidenceInputSchema = evidenceItemSchema
  .pick({ owner: true, dueDate: true, done: true, imageUris: true, pdfAttachments: true })
  .extend({
    title: z
      .string()
      .trim()
      .min(1, 'Enter what you need, such as “Letter from the vet”')
      .max(MAX_LABEL_LENGTH, `Use ${MAX_LABEL_LENGTH} characters or fewer`),
    notes: z.string().trim().max(MAX_NOTE_LENGTH, 'Use 10,000 characters or fewer').optional(),
  });

export type EvidenceInput = z.input<typeof evidenceInputSchema>;
