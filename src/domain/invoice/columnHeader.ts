import {
  AFTER_AMOUNT_HEADINGS,
  ALL_HEADINGS,
  AMOUNT_HEADINGS,
  AMOUNT_OR_PRICE_HEADINGS,
  CODE_HEADINGS,
  DESCRIPTION_HEADINGS,
  NAME_HEADINGS,
  QUANTITY_HEADINGS,
  SETTLEMENT_HEADINGS,
} from './headingVocabulary';
import { getLabelWords } from './labelWords';

/** The layout of the rows, as derived from the column headings. */
export type ColumnLayout = {
  hasHeader: boolean;
  quantityPosition?: 'beforeDescription' | 'afterDescription';
  hasLeadingCode: boolean;
  /** A patient or staff column stands before the description. */
  hasLeadingName: boolean;
  /** The last column is a running balance or a tax amount, not the line's amount. */
  hasColumnAfterAmount: boolean;
  /** The amount's index among the numbers, when a quantity or an insurer's figures follow it. */
  amountPosition?: 'first' | 'second';
  /** The only amount column is a unit price. */
  hasUnitPriceOnly: boolean;
};

/** Whether `text` consists of column headings alone, such as `Qty` or `Date Item Amount`. */
export function isHeaderText(text: string): boolean {
  if (/\d/.test(text)) return false;
  const words = getLabelWords(text);
  const headingCount = words.filter((word) => ALL_HEADINGS.has(word)).length;
  // A full header row may have a heading that is not listed here.
  const toleratedCount = headingCount >= 3 ? 1 : 0;
  return headingCount > 0 && words.length - headingCount <= toleratedCount;
}

/** Reads the first header among `rows`, which is one row or one heading per row. */
export function detectColumnLayout(rows: string[]): ColumnLayout {
  const headings = findHeadings(rows);
  const descriptionIndex = headings.findIndex((word) => DESCRIPTION_HEADINGS.has(word));
  const quantityIndex = headings.findIndex((word) => QUANTITY_HEADINGS.has(word));
  const leadingHeadings = headings.slice(0, Math.max(descriptionIndex, 0));
  const [previousHeading = '', lastHeading = ''] = headings.slice(-2);
  const quantityPosition =
    quantityIndex < descriptionIndex ? 'beforeDescription' : 'afterDescription';

  return {
    hasHeader: headings.length > 0,
    quantityPosition: quantityIndex === -1 ? undefined : quantityPosition,
    hasLeadingCode: leadingHeadings.some((word) => CODE_HEADINGS.has(word)),
    hasLeadingName: leadingHeadings.some((word) => NAME_HEADINGS.has(word)),
    hasColumnAfterAmount:
      AFTER_AMOUNT_HEADINGS.has(lastHeading) && !/^(inc|ex)/.test(previousHeading),
    amountPosition: findAmountPosition(headings, descriptionIndex, quantityIndex),
    hasUnitPriceOnly:
      headings.some((word) => word === 'unit' || word === 'each') &&
      !headings.some((word) => AMOUNT_HEADINGS.has(word)),
  };
}

/** Finds the two columns among `headingCells`, unless a line's amount needs another column too. */
export function findSpreadsheetColumns(
  headingCells: string[],
): { descriptionIndex: number; amountIndex: number } | undefined {
  const cellWords = headingCells.map(getLabelWords);
  const findIndexes = (wordSet: ReadonlySet<string>): number[] =>
    cellWords.flatMap((words, index) => (words.some((word) => wordSet.has(word)) ? [index] : []));
  const settlementIndexes = findIndexes(SETTLEMENT_HEADINGS);
  const amountIndexes = findIndexes(AMOUNT_OR_PRICE_HEADINGS).filter(
    (index) => !settlementIndexes.includes(index),
  );

  const [descriptionIndex] = findIndexes(DESCRIPTION_HEADINGS).filter(
    (index) => !amountIndexes.includes(index),
  );
  const [amountIndex] = amountIndexes;
  const hasOneAmountColumn =
    amountIndexes.length === 1 && findIndexes(QUANTITY_HEADINGS).length === 0;
  if (descriptionIndex === undefined || amountIndex === undefined || !hasOneAmountColumn)
    return undefined;
  return { descriptionIndex, amountIndex };
}

function findAmountPosition(
  headings: string[],
  descriptionIndex: number,
  quantityIndex: number,
): ColumnLayout['amountPosition'] {
  const amountIndex = headings.findIndex(isAmountHeading);
  const trailingHeadings = headings.slice(amountIndex + 1);
  if (trailingHeadings.some((word) => SETTLEMENT_HEADINGS.has(word))) {
    return quantityIndex > descriptionIndex && quantityIndex < amountIndex ? 'second' : 'first';
  }
  return quantityIndex > amountIndex && !trailingHeadings.some(isAmountHeading)
    ? 'first'
    : undefined;
}

function findHeadings(rows: string[]): string[] {
  let headings: string[] = [];
  for (const row of rows) {
    if (isHeaderText(row)) {
      headings.push(...getLabelWords(row));
    } else if (isTableHeader(headings)) {
      return headings;
    } else {
      headings = [];
    }
  }
  return [];
}

function isTableHeader(headings: string[]): boolean {
  return (
    headings.some((word) => DESCRIPTION_HEADINGS.has(word) || QUANTITY_HEADINGS.has(word)) &&
    headings.some(isAmountHeading)
  );
}

function isAmountHeading(word: string): boolean {
  return AMOUNT_OR_PRICE_HEADINGS.has(word);
}
