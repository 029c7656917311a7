import { z } from '../zod';
import { idSchema, instantSchema, noteSchema } from './valueSchemas';

// These amounts are sums over a claim, so the limit on a single amount does not apply.
export const discrepancySchema = z.object({
  id: idSchema,
  claimId: idSchema,
  recordedAt: instantSchema,
  expectedCents: z.int(),
  paidCents: z.int(),
  diffCents: z.int(),
  previousExpectedCents: z.int().optional(),
  previousPaidCents: z.int().optional(),
  resolved: z.boolean(),
  note: noteSchema.optional(),
});

export type Discrepancy = z.infer<typeof discrepancySchema>;
