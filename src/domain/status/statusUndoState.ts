import { claimSchema } from '../records/claim';
import { invoiceLineSchema } from '../records/invoiceLine';
import { idSchema } from '../records/valueSchemas';
import { z } from '../zod';

const replacedLineSchema = z.object({
  /** What the status change left on the line. A line with other values was edited since. */
  appliedDecision: invoiceLineSchema.shape.decision,
  appliedExplanation: invoiceLineSchema.shape.explanation,
  previousValues: invoiceLineSchema.pick({
    id: true,
    decision: true,
    allowedCents: true,
    reasonCode: true,
    explanation: true,
    isDisputed: true,
    disputeNote: true,
  }),
});

/** Everything that one status change replaced or created, stored on its last `statusChange` event. */
export const statusUndoStateSchema = z.object({
  previousClaimValues: claimSchema.pick({
    status: true,
    submittedDate: true,
    decisionDate: true,
    appealDueDate: true,
  }),
  replacedLines: z.array(replacedLineSchema),
  createdEventIds: z.array(idSchema),
});

export type ReplacedLine = z.infer<typeof replacedLineSchema>;
export type StatusUndoState = z.infer<typeof statusUndoStateSchema>;
