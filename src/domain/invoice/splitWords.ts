export type Word = {
  text: string;
  /** A tab or a column gap precedes the word. */
  isCellStart: boolean;
};

const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)\\.?';
const DAY_OF_MONTH = '\\d{1,2}(?:st|nd|rd|th)?';
const WORD_SEPARATOR = ' {1,3}';
const DATE_OR_TIME_WITH_SPACES = new RegExp(
  `\\b(?:${DAY_OF_MONTH}${WORD_SEPARATOR}${MONTH_NAME},?${WORD_SEPARATOR}(?:20)?\\d\\d|${MONTH_NAME}${WORD_SEPARATOR}${DAY_OF_MONTH}(?:,?${WORD_SEPARATOR}20\\d\\d)?|\\d{1,2}:\\d\\d${WORD_SEPARATOR}[ap]m)(?![\\d.,]?\\d)`,
  'gi',
);
/** `exam:65`, `exam$65` and `exam-65.00`. */
const UNSPACED_AMOUNT = /([a-z)]{3})(?:[:=](?=[$£€]?\d)|-?(?=[$£€]\d)|-(?=\d{1,7}[.,]\d\d$))/gi;
/** Text recognition often puts a space beside a separator. */
const SPLIT_DECIMALS = /(\d)(?:\. | \.)(\d\d)$/;
const SPLIT_THOUSANDS = /([$£€] ?\d{1,3},) (?=\d{3}\.\d\d)/g;
/** The `(2 @ $9.00)` before a line's amount. */
const PRICE_IN_PARENTHESES = /\((\d[\d.]* {0,3}[x×@] {0,3}[$£€]?\d[\d.,]*)\)/i;
const NO_CHARGE = /\b(?:n\/c|no {1,3}charge)$/i;

/** Returns the width of an ordinary space in `rows`: the smallest gap between two letters. */
export function measureWordSpacing(rows: string[]): number {
  const text = rows.join('\n');
  if (/[a-z] [a-z]/i.test(text)) return 1;
  return /[a-z] {2}[a-z]/i.test(text) ? 2 : 1;
}

/** Splits `row` at white space. A date or time stays one word. */
export function splitWords(row: string, wordSpacing: number): Word[] {
  const parts = row
    .replace(DATE_OR_TIME_WITH_SPACES, (match) => match.replace(/ +/g, '\u00a0'))
    .replace(UNSPACED_AMOUNT, '$1 ')
    .replace(SPLIT_DECIMALS, '$1.$2')
    .replace(SPLIT_THOUSANDS, '$1')
    .replace(PRICE_IN_PARENTHESES, '$1')
    .replace(NO_CHARGE, '0.00')
    .split(/([ \t]+)/);
  const hasTabs = row.includes('\t');

  // The capturing split alternates words and gaps.
  const words: Word[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const gap = parts[index - 1];
    const isCellStart =
      gap === undefined || (hasTabs ? gap.includes('\t') : gap.length > wordSpacing);
    words.push({ text: parts[index] ?? '', isCellStart });
  }
  return words;
}
