import { MAX_LINES_PER_CLAIM } from '../inputLimits';

/** A table that was copied cell by cell has up to six rows for each line. */
export const MAX_ROW_COUNT = 6 * MAX_LINES_PER_CLAIM;
/** Dates, codes, doses, quantities and amounts all count. */
export const MAX_NUMBER_COUNT = 10 * MAX_LINES_PER_CLAIM;

/** Whether `text` has too many rows or numbers. It is much faster than `readRows`. */
export function exceedsRowLimits(text: string): boolean {
  return (
    hasMoreMatches(text, /\S[^\n\r\v\f\u0085\u2028\u2029]*/g, MAX_ROW_COUNT) ||
    hasMoreMatches(text, /\d[\d.,/-]*/g, MAX_NUMBER_COUNT)
  );
}

function hasMoreMatches(text: string, globalPattern: RegExp, maxCount: number): boolean {
  let count = 0;
  while (count <= maxCount && globalPattern.test(text)) count++;
  return count > maxCount;
}
