/** A broken rule, with the message to show under the form field `fieldName`. */
export type FieldError = { fieldName: string; message: string };

export const FUTURE_DATE_MESSAGE = 'Enter today or an earlier date';
