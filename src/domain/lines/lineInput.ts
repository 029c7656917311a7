import type { InvoiceLine } from '../records/invoiceLine';

/** A line as the user enters it. Its position in the claim is assigned when it is saved. */
export type LineInput = Omit<InvoiceLine, 'sortIndex'>;

export type LineError = { fieldName: keyof LineInput; message: string };
