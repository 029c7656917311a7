import { statusUndoStateSchema } from '../status/statusUndoState';
import { z } from '../zod';
import { claimStatusSchema } from './claim';
import {
  amountCentsSchema,
  calendarDateSchema,
  idSchema,
  instantSchema,
  labelSchema,
  noteSchema,
  sortIndexSchema,
} from './valueSchemas';

/** The event types that the user can add. The app writes `statusChange` itself. */
export const userEventTypeSchema = z.enum(['call', 'decision', 'payment', 'followUp', 'note']);

export const payeeSchema = z.enum(['me', 'clinic']);

export const timelineEventSchema = z.object({
  id: idSchema,
  claimId: idSchema,
  type: z.enum([...userEventTypeSchema.options, 'statusChange']),
  at: instantSchema,
  summary: noteSchema,
  contactRef: labelSchema.optional(),
  amountCents: amountCentsSchema.optional(),
  /** Defaults to `me`. */
  payee: payeeSchema.optional(),
  dueDate: calendarDateSchema.optional(),
  done: z.boolean(),
  previousStatus: claimStatusSchema.optional(),
  nextStatus: claimStatusSchema.optional(),
  /** Orders a claim's status changes. `at` cannot, because it is the date that the user gave. */
  statusIndex: sortIndexSchema.optional(),
  undoState: statusUndoStateSchema.optional(),
});

export type UserEventType = z.infer<typeof userEventTypeSchema>;
export type Payee = z.infer<typeof payeeSchema>;
export type TimelineEvent = z.infer<typeof timelineEventSchema>;
