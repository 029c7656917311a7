import type { UseFormReturn } from 'react-hook-form';

import type { DecimalSeparator } from '../../domain/format/deviceLocale';
import { createOptionalAmountSchema, toAmountText } from '../../domain/input/amountSchemas';
import { hasDecisionDetails } from '../../domain/lines/hasDecisionDetails';
import type { LineInput } from '../../domain/lines/lineInput';
import {
  type InvoiceLine,
  type LineDecision,
  lineDecisionSchema,
} from '../../domain/records/invoiceLine';
import { z } from '../../domain/zod';
import { type ChargeFormValues, createChargeFormSchema, toChargeFormValues } from './chargeForm';
import {
  clearHiddenReason,
  reasonFormSchema,
  type ReasonFormValues,
  toReasonFormValues,
} from './reasonForm';

type DecisionValues = {
  isDiscount: boolean;
  decision: LineDecision;
  /** The user has opened the allowed amount and reason of a covered line. */
  hasCoveredDetails: boolean;
};
type LineFormValues = ChargeFormValues &
  ReasonFormValues &
  DecisionValues & { allowedCents: string };
type LineFormOutput = Omit<LineInput, 'id' | 'claimId'>;

export type LineForm = UseFormReturn<LineFormValues, unknown, LineFormOutput>;

export function getVisibleFields(values: DecisionValues): {
  hasAllowedAmount: boolean;
  hasReason: boolean;
} {
  const { isDiscount, decision } = values;
  if (isDiscount) return { hasAllowedAmount: true, hasReason: false };
  const hasAllowedAmount =
    decision === 'partial' || (decision === 'covered' && values.hasCoveredDetails);
  return { hasAllowedAmount, hasReason: hasAllowedAmount || decision === 'denied' };
}

function clearHiddenFields(values: LineFormValues): LineFormValues {
  const { hasAllowedAmount, hasReason } = getVisibleFields(values);
  const isDisputed = values.isDisputed && values.decision !== 'covered';
  const allowedCents = hasAllowedAmount ? values.allowedCents : '';
  return clearHiddenReason({ ...values, isDisputed, allowedCents }, hasReason);
}

export function createLineFormSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<LineFormOutput, LineFormValues> {
  const decisionSchema = reasonFormSchema.extend({
    decision: lineDecisionSchema,
    hasCoveredDetails: z.boolean(),
    allowedCents: createOptionalAmountSchema(decimalSeparator),
  });
  return z
    .transform(clearHiddenFields)
    .pipe(z.intersection(createChargeFormSchema(decimalSeparator), decisionSchema))
    .transform(({ allowedCents, ...line }) => ({
      ...line,
      // The field shows the allowed part of a discount without its sign.
      allowedCents:
        line.billedCents < 0 && allowedCents !== undefined ? 0 - allowedCents : allowedCents,
    }));
}

export function toLineFormValues(
  line: InvoiceLine | undefined,
  decimalSeparator: DecimalSeparator,
): LineFormValues {
  return {
    ...toChargeFormValues(line ?? {}, decimalSeparator),
    ...toReasonFormValues(line),
    decision: line?.decision ?? 'pending',
    allowedCents: toAmountText(line?.allowedCents, decimalSeparator),
    hasCoveredDetails: line?.decision === 'covered' && hasDecisionDetails(line),
  };
}
