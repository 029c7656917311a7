import { z } from '../zod';
import {
  idSchema,
  labelSchema,
  noteSchema,
  signedAmountCentsSchema,
  sortIndexSchema,
} from './valueSchemas';

export const lineDecisionSchema = z.enum(['pending', 'covered', 'partial', 'denied']);

export const invoiceLineSchema = z.object({
  id: idSchema,
  claimId: idSchema,
  sortIndex: sortIndexSchema,
  description: labelSchema.min(1),
  /** Negative for a discount. The `decision` of a discount is ignored. */
  billedCents: signedAmountCentsSchema,
  decision: lineDecisionSchema,
  /** Between 0 and `billedCents`, so negative or 0 for a discount. */
  allowedCents: signedAmountCentsSchema.optional(),
  reasonCode: labelSchema.optional(),
  explanation: noteSchema.optional(),
  isDisputed: z.boolean().optional(),
  disputeNote: noteSchema.optional(),
});

export type LineDecision = z.infer<typeof lineDecisionSchema>;
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;
