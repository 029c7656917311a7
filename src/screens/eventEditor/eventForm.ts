import type { UseFormReturn } from 'react-hook-form';

import { toCalendarDate } from '../../domain/dates/calendarDate';
import { toLocalDateTime, toTimeOfDay } from '../../domain/dates/timeOfDay';
import type { DecimalSeparator } from '../../domain/format/deviceLocale';
import { createOptionalAmountSchema, toAmountText } from '../../domain/input/amountSchemas';
import { optionalDateSchema, optionalLabelSchema } from '../../domain/input/textSchemas';
import {
  type Payee,
  payeeSchema,
  type TimelineEvent,
  type UserEventType,
  userEventTypeSchema,
} from '../../domain/records/timelineEvent';
import type { EventInput } from '../../domain/timeline/validateEventInput';
import { z } from '../../domain/zod';

type EventValues = {
  type: UserEventType;
  date: string;
  time: string;
  summary: string;
  contactRef: string;
  amountCents: string;
  payee: Payee;
  dueDate: string;
};

type EventOutput = Omit<EventInput, 'id' | 'claimId'>;

export type EventForm = UseFormReturn<EventValues, unknown, EventOutput>;

/** The form has no seconds, so an unchanged date and time keep `initialAt` and the event's order. */
function toInstant(date: string, time: string, initialAt: Date): string {
  const isUnchanged = date === toCalendarDate(initialAt) && time === toTimeOfDay(initialAt);
  return (isUnchanged ? initialAt : toLocalDateTime(date, time)).toISOString();
}

/** Parses the form's text. `validateEventInput` decides which values each type requires. */
export function createEventSchema(
  initialAt: Date,
  decimalSeparator: DecimalSeparator,
): z.ZodType<EventOutput, EventValues> {
  const fieldsSchema = z.object({
    type: userEventTypeSchema,
    date: z.string(),
    time: z.string(),
    summary: z.string(),
    contactRef: optionalLabelSchema,
    amountCents: createOptionalAmountSchema(decimalSeparator),
    payee: payeeSchema,
    dueDate: optionalDateSchema,
  });
  return (
    z
      .custom<EventValues>()
      // Only a payment shows the amount field, so its text must not fail another type.
      .transform((values) => (values.type === 'payment' ? values : { ...values, amountCents: '' }))
      .pipe(fieldsSchema)
      .transform(({ date, time, ...values }) => ({
        ...values,
        at: toInstant(date, time, initialAt),
      }))
  );
}

export function toEventValues(
  event: TimelineEvent | undefined,
  initialAt: Date,
  decimalSeparator: DecimalSeparator,
): EventValues {
  return {
    type: event === undefined || event.type === 'statusChange' ? 'call' : event.type,
    date: toCalendarDate(initialAt),
    time: toTimeOfDay(initialAt),
    summary: event?.summary ?? '',
    contactRef: event?.contactRef ?? '',
    amountCents: toAmountText(event?.amountCents, decimalSeparator),
    payee: event?.payee ?? 'me',
    dueDate: event?.dueDate ?? '',
  };
}
