const SUMMARY_HEADING =
  /(?:(?:old|new|previous|invoice|amount|sales) +)?(?:sub ?total|(?:total|balance)(?: +due)?|due|charges|payments?|paid|discounts?|tax|vat|gst|hst|net|gross)\b/gi;
const PRINTED_AMOUNT = /[-(]?[$£€]?\d[\d,.]{0,12}[.,]\d\d\)?/g;
const MIN_COLUMN_COUNT = 3;

/** Rewrites `Subtotal Tax Total` above `100.00 8.00 108.00` as one row for each amount. */
export function splitSummaryTables(rows: string[]): string[] {
  const pairedRows: string[] = [];
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index] ?? '';
    const summaryRows = pairHeadings(row, rows[index + 1] ?? '');
    pairedRows.push(...(summaryRows ?? [row]));
    if (summaryRows !== undefined) index++;
  }
  return pairedRows;
}

function pairHeadings(headingRow: string, amountRow: string): string[] | undefined {
  if (/\d/.test(headingRow) || /[a-z]/i.test(amountRow)) return undefined;
  const headings = headingRow.match(SUMMARY_HEADING) ?? [];
  const amounts = amountRow.match(PRINTED_AMOUNT) ?? [];
  const hasOtherText = /\w/.test(headingRow.replace(SUMMARY_HEADING, ''));
  if (hasOtherText || headings.length < MIN_COLUMN_COUNT || headings.length !== amounts.length) {
    return undefined;
  }
  // The discount column restates the discounts of the lines.
  return headings.map(
    (heading, index) => `${heading.replace(/^discount/i, 'Total $&')}\t${amounts[index]}`,
  );
}
