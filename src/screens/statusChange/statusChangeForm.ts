import type { UseFormReturn } from 'react-hook-form';

import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { DecimalSeparator } from '../../domain/format/deviceLocale';
import { createOptionalAmountSchema } from '../../domain/input/amountSchemas';
import { optionalDateSchema } from '../../domain/input/textSchemas';
import type { ClaimStatus } from '../../domain/records/claim';
import { type Payee, payeeSchema } from '../../domain/records/timelineEvent';
import type { StatusChangeInput } from '../../domain/status/statusChangeInput';
import { findCurrentPayment } from '../../domain/status/statusHistory';
import { getEventDate } from '../../domain/timeline/describeEvent';
import { z } from '../../domain/zod';
import type { ClaimBundle } from '../../state/records/reconciliationAtoms';

type StatusChangeValues = {
  submittedDate: string;
  decisionDate: string;
  appealDueDate: string;
  appealDate: string;
  paidCents: string;
  payee: Payee;
  shouldCoverLines: boolean;
  shouldDenyLines: boolean;
  explanation: string;
  isDisputed: boolean;
};

export type StatusChangeForm = UseFormReturn<StatusChangeValues, unknown, StatusChangeInput>;

/** Parses the form's text. `validateStatusChange` decides which values `nextStatus` requires. */
export function createStatusChangeSchema(
  nextStatus: ClaimStatus,
  decimalSeparator: DecimalSeparator,
): z.ZodType<StatusChangeInput, StatusChangeValues> {
  return z
    .object({
      submittedDate: optionalDateSchema,
      decisionDate: optionalDateSchema,
      appealDueDate: optionalDateSchema,
      appealDate: optionalDateSchema,
      paidCents: createOptionalAmountSchema(decimalSeparator),
      payee: payeeSchema,
      shouldCoverLines: z.boolean(),
      shouldDenyLines: z.boolean(),
      explanation: z.string(),
      isDisputed: z.boolean(),
    })
    .transform(({ shouldDenyLines, explanation, isDisputed, ...values }) => ({
      ...values,
      nextStatus,
      denial: shouldDenyLines ? { explanation, isDisputed } : undefined,
    }));
}

/** A draft can be an old claim, for which `today` would give a wrong date and appeal deadline. */
function getInitialDecisionDate(
  { claim, events }: ClaimBundle,
  nextStatus: ClaimStatus,
  today: CalendarDate,
): string {
  const payment = findCurrentPayment(events);
  if (nextStatus === 'paid' && payment !== undefined) return getEventDate(payment);
  return claim.status === 'draft' ? '' : today;
}

export function toStatusChangeValues(
  bundle: ClaimBundle,
  nextStatus: ClaimStatus,
  today: CalendarDate,
): StatusChangeValues {
  const { claim, reconciliation } = bundle;
  const { pendingLineCount, allowedChargeCents } = reconciliation.lineTotals;
  return {
    submittedDate: claim.submittedDate ?? '',
    decisionDate: getInitialDecisionDate(bundle, nextStatus, today),
    appealDueDate: '',
    appealDate: today,
    paidCents: '',
    payee: 'me',
    shouldCoverLines: false,
    // Overwriting lines that the user marked as allowed is left to an explicit choice.
    shouldDenyLines: pendingLineCount > 0 && allowedChargeCents === 0,
    explanation: '',
    isDisputed: false,
  };
}
