import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../inputLimits';
import { trimToUndefined } from '../text/trimToUndefined';
import { z } from '../zod';

// Form schemas. Each takes the text of a field and outputs the value that a record stores.

const labelTextSchema = z
  .string()
  .trim()
  .max(MAX_LABEL_LENGTH, `Use ${MAX_LABEL_LENGTH} characters or fewer`);

const noteTextSchema = z.string().trim().max(MAX_NOTE_LENGTH, 'Use 10,000 characters or fewer');

export const optionalLabelSchema = labelTextSchema.transform(trimToUndefined);

export const optionalNoteSchema = noteTextSchema.transform(trimToUndefined);

export const optionalDateSchema = z.string().transform(trimToUndefined);

export function createLabelSchema(emptyMessage: string): z.ZodString {
  return labelTextSchema.min(1, emptyMessage);
}

export function createNoteSchema(emptyMessage: string): z.ZodString {
  return noteTextSchema.min(1, emptyMessage);
}

export function createDateSchema(emptyMessage: string): z.ZodString {
  return z.string().min(1, emptyMessage);
}
