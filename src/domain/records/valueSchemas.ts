import { MAX_AMOUNT_CENTS, MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../inputLimits';
import { z } from '../zod';

// Ids are object keys. The first character cannot be an underscore, which excludes `__proto__`.
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);
export const calendarDateSchema = z.iso.date();
export const instantSchema = z.iso.datetime();
export const labelSchema = z.string().max(MAX_LABEL_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const amountCentsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
export const signedAmountCentsSchema = z.int().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS);
export const sortIndexSchema = z.int().min(0);

/** A URI relative to the attachments directory: one file name, with no path separator. */
export const attachmentUriSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,99}\.(jpg|pdf)$/);
