export type ParsedLine = {
  /** The position among all parsed and skipped rows, in the order of the text. */
  rowIndex: number;
  description: string;
  billedCents: number;
  /** The pasted text that the line was read from. */
  sourceText: string;
  /** The row has another possible amount, and no printed total confirms this one. */
  isUncertain: boolean;
};

export type SkipReason =
  | 'total'
  | 'payment'
  | 'balance'
  | 'alreadyIncluded'
  | 'outsideTotal'
  | 'information'
  | 'missingDescription'
  | 'unreadableAmount';

/** A row that holds an amount and was not taken as a line. */
export type SkippedRow = {
  rowIndex: number;
  description: string;
  /** Absent when `reason` is `unreadableAmount`. */
  billedCents?: number;
  sourceText: string;
  reason: SkipReason;
};

export type ParsedInvoice = {
  lines: ParsedLine[];
  skippedRows: SkippedRow[];
  printedTotalCents?: number;
  /** Set when the text exceeds a limit and was not read. */
  errorCode?: 'tooLong' | 'tooManyRows';
};
