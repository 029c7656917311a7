import type { UseFormReturn } from 'react-hook-form';

import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { DecimalSeparator, DeviceLocale } from '../../domain/format/deviceLocale';
import {
  createAmountSchema,
  createOptionalAmountSchema,
  toAmountText,
} from '../../domain/input/amountSchemas';
import {
  createRateSchema,
  optionalDayCountSchema,
  toRateText,
} from '../../domain/input/numberSchemas';
import {
  createDateSchema,
  createLabelSchema,
  optionalDateSchema,
  optionalLabelSchema,
  optionalNoteSchema,
} from '../../domain/input/textSchemas';
import { CURRENCIES } from '../../domain/money/currencies';
import { findTermChangeOn } from '../../domain/reconciliation/getTermsOn';
import {
  calculationOrderSchema,
  conditionLimitSchema,
  deductibleBasisSchema,
  type Policy,
  type PolicyTerms,
} from '../../domain/records/policy';
import { z } from '../../domain/zod';

type PolicyFormValues = Record<keyof PolicyFormOutput, string>;

export type PolicyFormOutput = Omit<Policy, 'id' | 'petId' | 'termChanges' | 'conditionLimit'> & {
  conditionLimit?: number;
  conditionLimitBasis: z.infer<typeof conditionLimitSchema>['basis'];
  /** The answer to whether edited terms are a correction or new. Blank until the user answers. */
  termsEdit: string;
  /** When new terms start. */
  effectiveDate?: CalendarDate;
  /** When the term change that is being corrected starts. */
  termChangeDate?: CalendarDate;
};

export type PolicyForm = UseFormReturn<PolicyFormValues, unknown, PolicyFormOutput>;

export function createPolicyFormSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<PolicyFormOutput, PolicyFormValues> {
  return z.object({
    insurer: createLabelSchema('Enter the insurer’s name'),
    policyNumber: optionalLabelSchema,
    startDate: createDateSchema('Enter the date the policy started'),
    deductibleCents: createAmountSchema(
      decimalSeparator,
      'Enter the deductible, or 0 if there is none',
    ),
    deductibleBasis: z.string().pipe(deductibleBasisSchema),
    ratePct: createRateSchema(decimalSeparator),
    calculationOrder: z.string().pipe(calculationOrderSchema),
    annualLimitCents: createOptionalAmountSchema(decimalSeparator),
    termsEdit: z.string(),
    effectiveDate: optionalDateSchema,
    termChangeDate: optionalDateSchema,
    notes: optionalNoteSchema,
    exclusions: optionalNoteSchema,
    currency: z.string(),
    conditionLimit: createOptionalAmountSchema(decimalSeparator),
    conditionLimitBasis: z.string().pipe(conditionLimitSchema.shape.basis),
    endDate: optionalDateSchema,
    claimsPhoneNumber: optionalLabelSchema,
    filingWindowDays: optionalDayCountSchema,
    appealWindowDays: optionalDayCountSchema,
  });
}

/** The terms fields hold the terms in effect on `termsDate`, by default the policy's first. */
export function toPolicyFormValues(
  policy: Policy | undefined,
  locale: DeviceLocale,
  termsDate?: CalendarDate,
): PolicyFormValues {
  const { decimalSeparator, currencyCode } = locale;
  const termChange =
    policy && termsDate !== undefined ? findTermChangeOn(policy, termsDate) : undefined;
  const terms = termChange ?? policy;
  const defaultCurrency = CURRENCIES.some(({ code }) => code === currencyCode)
    ? currencyCode
    : 'USD';
  return {
    insurer: policy?.insurer ?? '',
    policyNumber: policy?.policyNumber ?? '',
    startDate: policy?.startDate ?? '',
    deductibleCents: toAmountText(terms?.deductibleCents, decimalSeparator),
    deductibleBasis: policy?.deductibleBasis ?? 'policyYear',
    ratePct: toRateText(terms?.ratePct, decimalSeparator),
    calculationOrder: terms?.calculationOrder ?? 'deductibleFirst',
    annualLimitCents: toAmountText(terms?.annualLimitCents, decimalSeparator),
    termsEdit: '',
    effectiveDate: '',
    termChangeDate: termChange?.effectiveDate ?? '',
    notes: policy?.notes ?? '',
    exclusions: policy?.exclusions ?? '',
    currency: policy?.currency ?? defaultCurrency,
    conditionLimit: toAmountText(terms?.conditionLimit?.amountCents, decimalSeparator),
    conditionLimitBasis: terms?.conditionLimit?.basis ?? 'perCondition',
    endDate: policy?.endDate ?? '',
    claimsPhoneNumber: policy?.claimsPhoneNumber ?? '',
    filingWindowDays: String(policy?.filingWindowDays ?? ''),
    appealWindowDays: String(policy?.appealWindowDays ?? ''),
  };
}

export function toPolicyTerms(output: PolicyFormOutput): PolicyTerms {
  const { deductibleCents, ratePct, calculationOrder, annualLimitCents } = output;
  const conditionLimit =
    output.conditionLimit === undefined
      ? undefined
      : { amountCents: output.conditionLimit, basis: output.conditionLimitBasis };
  return { deductibleCents, ratePct, calculationOrder, annualLimitCents, conditionLimit };
}
