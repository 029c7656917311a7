import type { LabelKind } from './classifyLabel';

export type EntryKind =
  | Exclude<LabelKind, 'totalOrItem' | 'paymentOrItem' | 'metadata'>
  | 'missingDescription'
  | 'unreadableAmount';

/** A row with an amount, and what that amount is. */
export type InvoiceEntry = {
  kind: EntryKind;
  description: string;
  sourceText: string;
  /** Negative for a discount, however it was printed. 0 for `unreadableAmount`. */
  amountCents: number;
  isUncertain: boolean;
};

export function filterByKind(entries: InvoiceEntry[], kind: EntryKind): InvoiceEntry[] {
  return entries.filter((entry) => entry.kind === kind);
}

export function sumEntries(entries: InvoiceEntry[]): number {
  return entries.reduce((sumCents, entry) => sumCents + entry.amountCents, 0);
}
