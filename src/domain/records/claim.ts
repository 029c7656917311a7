import { z } from '../zod';
import {
  amountCentsSchema,
  attachmentUriSchema,
  calendarDateSchema,
  idSchema,
  instantSchema,
  labelSchema,
  noteSchema,
} from './valueSchemas';

export const claimStatusSchema = z.enum([
  'draft',
  'submitted',
  'pending',
  'paid',
  'denied',
  'appealed',
]);

export const packetSectionSchema = z.enum([
  'summary',
  'lines',
  'math',
  'timeline',
  'evidence',
  'images',
]);

const packetOptionsSchema = z.object({
  coverNote: noteSchema,
  sections: z.array(packetSectionSchema),
  excludedEventIds: z.array(idSchema),
  excludedAttachmentUris: z.array(attachmentUriSchema),
});

export const claimSchema = z.object({
  id: idSchema,
  policyId: idSchema,
  insurerClaimNo: labelSchema.optional(),
  treatmentDate: calendarDateSchema,
  submittedDate: calendarDateSchema.optional(),
  decisionDate: calendarDateSchema.optional(),
  /** When absent, the deadline is `treatmentDate` plus the policy's `filingWindowDays`. */
  filingDueDate: calendarDateSchema.optional(),
  /** When absent, the deadline is `decisionDate` plus the policy's `appealWindowDays`. */
  appealDueDate: calendarDateSchema.optional(),
  clinic: labelSchema.optional(),
  condition: labelSchema.optional(),
  status: claimStatusSchema,
  /** The claim takes no deductible and uses none up. */
  isDeductibleWaived: z.boolean().optional(),
  /** The deductible that was left before this claim, according to the insurer. */
  deductibleRemainingOverrideCents: amountCentsSchema.optional(),
  /** The annual limit that was left before this claim, according to the insurer. */
  annualLimitRemainingOverrideCents: amountCentsSchema.optional(),
  /** The allowed total from an insurer that does not itemize its decision. */
  allowedTotalOverrideCents: amountCentsSchema.optional(),
  packetOptions: packetOptionsSchema.optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type ClaimStatus = z.infer<typeof claimStatusSchema>;
export type PacketSection = z.infer<typeof packetSectionSchema>;
export type PacketOptions = z.infer<typeof packetOptionsSchema>;
export type Claim = z.infer<typeof claimSchema>;
