/** An amount that ends an item in running text: `65, ` or `58.00 ` before a word. */
const INLINE_ITEM_END =
  /(\d[,;]|\d[.,]\d\d|[$£€]\d{1,7})\.? {1,3}(?:and {1,3})?(?=[a-z][a-z-]{2})/gi;
const INLINE_PLUS = /(\d) {1,3}\+ {1,3}(?=[a-z])/gi;
/** The `= 395` that ends such a sum, which has line breaks by then. */
const INLINE_SUM = /(\n.*\d) {1,3}= {0,3}(?=\S+\s*$)/;
const INLINE_NON_BOUNDARY =
  /^(?:each|per|for|was|were|mls?|lbs?|mcg|tab(?:let)?s?|cap(?:sule)?s?|units?|doses?|[a-z]{3}\s*$)\b/i;
const LEADING_AMOUNT = /^\s*(\d[\d.,]*)\s+([a-z]\D*)$/i;
const AMOUNT_IN_PARENTHESES = /\(([$£€]\d[\d.,]*)\)\s*$/;

/** Rewrites the forms in which people type a list as one `description amount` row for each item. */
export function normalizeTypedList(rows: string[]): string[] {
  if (rows.length === 1) return rows.flatMap(splitInlineItems);
  if (rows.every((row) => LEADING_AMOUNT.test(row))) {
    return rows.map((row) => row.replace(LEADING_AMOUNT, '$2 $1'));
  }
  // Parentheses mark a negative amount, unless every amount has them.
  if (rows.every((row) => AMOUNT_IN_PARENTHESES.test(row))) {
    return rows.map((row) => row.replace(AMOUNT_IN_PARENTHESES, '$1'));
  }
  return rows;
}

/** Splits `exam 65, x-ray 240`, and an invoice whose line breaks were lost in copying. */
function splitInlineItems(row: string): string[] {
  return row
    .replace(INLINE_PLUS, '$1\n')
    .replace(INLINE_SUM, '$1\nTotal ')
    .replace(INLINE_ITEM_END, (match: string, amountEnd: string, offset: number) => {
      const nextText = row.slice(offset + match.length, offset + match.length + 12);
      return INLINE_NON_BOUNDARY.test(nextText) ? match : `${amountEnd}\n`;
    })
    .split('\n');
}
