import type { UseFormReturn } from 'react-hook-form';

import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { DecimalSeparator } from '../../domain/format/deviceLocale';
import { createOptionalAmountSchema, toAmountText } from '../../domain/input/amountSchemas';
import {
  createDateSchema,
  createLabelSchema,
  optionalDateSchema,
  optionalLabelSchema,
} from '../../domain/input/textSchemas';
import { type Claim, claimStatusSchema } from '../../domain/records/claim';
import { z } from '../../domain/zod';
import type { ClaimInput } from '../../state/claims/saveClaim';

export type ClaimFormOutput = Omit<ClaimInput, 'id'> & {
  /** `yes` or `no`: whether part of the deductible was paid before this claim. */
  deductiblePaidAnswer: string;
  deductiblePaidText: string;
};

type ClaimFormValues = Record<Exclude<keyof ClaimFormOutput, 'isDeductibleWaived'>, string> & {
  isDeductibleWaived: boolean;
};

export type ClaimForm = UseFormReturn<ClaimFormValues, unknown, ClaimFormOutput>;

export function createClaimFormSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<ClaimFormOutput, ClaimFormValues> {
  const optionalAmountSchema = createOptionalAmountSchema(decimalSeparator);
  return z.object({
    policyId: createLabelSchema('Choose the policy'),
    condition: optionalLabelSchema,
    treatmentDate: createDateSchema('Enter the date of the treatment'),
    clinic: optionalLabelSchema,
    deductiblePaidAnswer: z.string(),
    deductiblePaidText: z.string(),
    status: z.string().pipe(claimStatusSchema),
    submittedDate: optionalDateSchema,
    decisionDate: optionalDateSchema,
    insurerClaimNo: optionalLabelSchema,
    isDeductibleWaived: z.boolean().transform((isWaived) => isWaived || undefined),
    filingDueDate: optionalDateSchema,
    appealDueDate: optionalDateSchema,
    deductibleRemainingOverrideCents: optionalAmountSchema,
    annualLimitRemainingOverrideCents: optionalAmountSchema,
    allowedTotalOverrideCents: optionalAmountSchema,
  });
}

type NewClaimDefaults = { policyId: string; treatmentDate: CalendarDate };

export function toClaimFormValues(
  claim: Claim | undefined,
  defaults: NewClaimDefaults,
  decimalSeparator: DecimalSeparator,
): ClaimFormValues {
  return {
    policyId: claim?.policyId ?? defaults.policyId,
    condition: claim?.condition ?? '',
    treatmentDate: claim?.treatmentDate ?? defaults.treatmentDate,
    clinic: claim?.clinic ?? '',
    deductiblePaidAnswer: 'no',
    deductiblePaidText: '',
    status: claim?.status ?? 'draft',
    submittedDate: claim?.submittedDate ?? '',
    decisionDate: claim?.decisionDate ?? '',
    insurerClaimNo: claim?.insurerClaimNo ?? '',
    isDeductibleWaived: claim?.isDeductibleWaived ?? false,
    filingDueDate: claim?.filingDueDate ?? '',
    appealDueDate: claim?.appealDueDate ?? '',
    deductibleRemainingOverrideCents: toAmountText(
      claim?.deductibleRemainingOverrideCents,
      decimalSeparator,
    ),
    annualLimitRemainingOverrideCents: toAmountText(
      claim?.annualLimitRemainingOverrideCents,
      decimalSeparator,
    ),
    allowedTotalOverrideCents: toAmountText(claim?.allowedTotalOverrideCents, decimalSeparator),
  };
}
