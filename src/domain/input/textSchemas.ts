import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../inputLimits';
import { z } from '../zod';

// Form schemas. Each takes the text of a field and outputs the value that a record stores.

function toOptionalText(text: string): string | undefined {
  return text === '' ? undefined : text;
}

const labelTextSchema = z
  .string()
  .trim()
  .max(MAX_LABEL_LENGTH, `Use ${MAX_LABEL_LENGTH} characters or fewer`);

const noteTextSchema = z.string().trim().max(MAX_NOTE_LENGTH, 'Use 10,000 characters or fewer');

export const optionalLabelSchema = labelTextSchema.transform(toOptionalText);

export const optionalNoteSchema = noteTextSchema.transform(toOptionalText);

export const optionalDateSchema = z.string().transform(toOptionalText);

export function createLabelSchema(emptyMessage: string): z.ZodString {
  return labelTextSchema.min(1, emptyMessage);
}

export function createNoteSchema(emptyMessage: string): z.ZodString {
  return noteTextSchema.min(1, emptyMessage);
}

export function createDateSchema(emptyMessage: string): z.ZodString {
  return z.string().min(1, emptyMessage);
}
