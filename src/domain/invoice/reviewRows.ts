import type { ParsedInvoice, SkipReason } from './parsedInvoice';

/** A pasted row while the user reviews it. Only a row with a description and an amount is selected. */
export type ReviewRow = {
  rowIndex: number;
  description: string;
  billedCents?: number;
  sourceText: string;
  isSelected: boolean;
  isUncertain?: boolean;
  /** Why the parser did not take the row. */
  reason?: SkipReason;
};

export type ReviewedLine = { description: string; billedCents: number };

/** Returns the lines, selected, and the skipped rows, unselected, in the order of the text. */
export function createReviewRows({ lines, skippedRows }: ParsedInvoice): ReviewRow[] {
  return [
    ...lines.map((line) => ({ ...line, isSelected: true })),
    ...skippedRows.map((row) => ({ ...row, isSelected: false })),
  ].sort((first, second) => first.rowIndex - second.rowIndex);
}

export function isCompleteRow(row: ReviewRow): row is ReviewRow & ReviewedLine {
  return row.description !== '' && row.billedCents !== undefined;
}

export function listSelectedRows(rows: ReviewRow[]): (ReviewRow & ReviewedLine)[] {
  return rows.filter(isCompleteRow).filter((row) => row.isSelected);
}
