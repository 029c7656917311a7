import { MAX_WINDOW_DAYS } from '../inputLimits';
import { z } from '../zod';
import {
  amountCentsSchema,
  calendarDateSchema,
  idSchema,
  labelSchema,
  noteSchema,
} from './valueSchemas';

export const calculationOrderSchema = z.enum(['deductibleFirst', 'rateFirst']);

/** `policyYear` and `perCondition` reset on each anniversary; `perConditionLifetime` never does. */
export const deductibleBasisSchema = z.enum(['policyYear', 'perCondition', 'perConditionLifetime']);

export const conditionLimitSchema = z.object({
  amountCents: amountCentsSchema,
  basis: z.enum(['perCondition', 'perConditionLifetime']),
});

const policyTermsSchema = z.object({
  deductibleCents: amountCentsSchema,
  ratePct: z.number().min(0).max(100).multipleOf(0.01),
  calculationOrder: calculationOrderSchema,
  annualLimitCents: amountCentsSchema.optional(),
  conditionLimit: conditionLimitSchema.optional(),
});

/** A complete set of terms that replaces the previous set from `effectiveDate`. */
const termChangeSchema = policyTermsSchema.extend({ effectiveDate: calendarDateSchema });

const windowDaysSchema = z.int().min(1).max(MAX_WINDOW_DAYS);

export const policySchema = policyTermsSchema.extend({
  id: idSchema,
  petId: idSchema,
  insurer: labelSchema.min(1),
  policyNumber: labelSchema.optional(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.optional(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  deductibleBasis: deductibleBasisSchema,
  termChanges: z.array(termChangeSchema),
  notes: noteSchema.optional(),
  exclusions: noteSchema.optional(),
  claimsPhoneNumber: labelSchema.optional(),
  filingWindowDays: windowDaysSchema.optional(),
  appealWindowDays: windowDaysSchema.optional(),
});

export type CalculationOrder = z.infer<typeof calculationOrderSchema>;
export type DeductibleBasis = z.infer<typeof deductibleBasisSchema>;
export type ConditionLimit = z.infer<typeof conditionLimitSchema>;
export type PolicyTerms = z.infer<typeof policyTermsSchema>;
export type TermChange = z.infer<typeof termChangeSchema>;
export type Policy = z.infer<typeof policySchema>;
