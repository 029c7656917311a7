import { optionalLabelSchema, optionalNoteSchema } from '../../domain/input/textSchemas';
import type { InvoiceLine } from '../../domain/records/invoiceLine';
import { z } from '../../domain/zod';

/** The fields of `ReasonFields`, for a form that decides one line or several. */
export const reasonFormSchema = z.object({
  reasonCode: optionalLabelSchema,
  explanation: optionalNoteSchema,
  isDisputed: z.boolean(),
  disputeNote: optionalNoteSchema,
});

export type ReasonFormValues = z.input<typeof reasonFormSchema>;

export function toReasonFormValues(line?: InvoiceLine): ReasonFormValues {
  return {
    reasonCode: line?.reasonCode ?? '',
    explanation: line?.explanation ?? '',
    isDisputed: line?.isDisputed ?? false,
    disputeNote: line?.disputeNote ?? '',
  };
}

/** Blanks the fields that are not on screen, so that they are neither validated nor saved. */
export function clearHiddenReason<Values extends ReasonFormValues>(
  values: Values,
  isReasonShown: boolean,
): Values {
  if (!isReasonShown) return { ...values, ...toReasonFormValues() };
  return values.isDisputed ? values : { ...values, disputeNote: '' };
}
