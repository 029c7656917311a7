import { MAX_LABEL_LENGTH } from '../inputLimits';
import { classifyLabel, type LabelKind } from './classifyLabel';
import { type ColumnLayout, isHeaderText } from './columnHeader';
import { isNumeric, multiplyTokens, type Token } from './createToken';

export type InvoiceRow = {
  sourceText: string;
  /** Empty when the row has only numbers or dates. */
  description: string;
  labelKind: LabelKind;
  /** The numbers beside the description, with the filler between them. */
  cells: Token[];
  /** The amount stands before or inside the description instead of after it. */
  isAmountEmbedded: boolean;
  /** The description has a number without a unit, which may be an amount: `meds 85 for a week`. */
  hasLooseNumber: boolean;
  isHeader: boolean;
  startsWithDate: boolean;
};

const MEASUREMENT_UNIT =
  /^(?:[mk]?g|mcg|ug|ml|l|cc|oz|lbs?|kgs|iu|[cm]m|%|hours?|hrs?|tab(?:let)?s?)(?![a-z])/i;
const TAX_CODE = /^(?:gst|vat)$/i;
const QUANTITY_MARK = /^(?:qty:?|[x×]\d*|\d+[x×])$/i;
const LIST_NUMBER = /^\d{1,3}[.)]$/;
const SHORT_DATE = /^\d{1,2}\/\d{1,2}$/;

/** Divides the `tokens` of one row into its description and its numeric cells. */
export function readRow(sourceText: string, tokens: Token[], layout: ColumnLayout): InvoiceRow {
  const cellsIndex = findCellsIndex(tokens, layout);
  let cells = tokens.slice(cellsIndex);
  let labelTokens = tokens.slice(0, cellsIndex);

  const embeddedIndex = hasMoney(cells) ? -1 : findEmbeddedAmountIndex(tokens, cells);
  if (embeddedIndex !== -1) {
    const precedingTokens = tokens.slice(0, embeddedIndex + 1);
    const startIndex = findCellsIndex(precedingTokens, layout);
    const followingTokens = tokens.slice(embeddedIndex + 1);
    const isFollowedByColumn = startIndex > 0 && followingTokens[0]?.isCellStart === true;
    cells = precedingTokens.slice(startIndex);
    labelTokens = tokens.slice(0, startIndex).concat(isFollowedByColumn ? [] : followingTokens);
  }

  const description = buildDescription(labelTokens, layout);
  return {
    sourceText,
    description,
    labelKind: description === '' ? 'item' : classifyLabel(description),
    cells,
    isAmountEmbedded: embeddedIndex !== -1,
    hasLooseNumber: labelTokens.some(
      (token, index) => isNumeric(token) && (index === 0 || !isMeasurement(labelTokens, index)),
    ),
    isHeader: isHeaderText(sourceText),
    startsWithDate: tokens[0]?.kind === 'date',
  };
}

export function hasMoney(cells: Token[]): boolean {
  return cells.some((cell) => cell.kind === 'money');
}

/** Returns the index of the first token after the description. */
function findCellsIndex(tokens: Token[], layout: ColumnLayout): number {
  let index = tokens.length;
  while (index > 0 && tokens[index - 1]?.kind !== 'word') index--;
  if (index === 0 && !TAX_CODE.test(tokens[0]?.text ?? '')) return 0;
  // In first position a tax code is the label of a tax row.
  index = Math.max(index, 1);

  const trailingTokens = tokens.slice(index);
  const moneyOffset = trailingTokens.findIndex((token) => token.kind === 'money');
  const amountOffset =
    moneyOffset === -1 ? trailingTokens.map(isNumeric).lastIndexOf(true) : moneyOffset;
  if (amountOffset === -1) {
    return index + (trailingTokens[0]?.kind === 'date' ? 0 : trailingTokens.length);
  }

  // Numbers before the first cell belong to the description, as in `Chem 17` and `Vitamin B`.
  const cellOffset = trailingTokens.findIndex(
    (token, offset) =>
      token.isCellStart ||
      token.kind === 'date' ||
      offset === amountOffset ||
      isQuantity(trailingTokens, offset, amountOffset, layout),
  );
  return index + cellOffset;
}

function isQuantity(
  tokens: Token[],
  index: number,
  amountIndex: number,
  layout: ColumnLayout,
): boolean {
  const [token, nextToken, followingToken] = tokens.slice(index, index + 3);
  if (token === undefined || nextToken === undefined) return false;
  if (QUANTITY_MARK.test(token.text)) return true;
  if (token.kind !== 'number' || nextToken.isCellStart) return false;
  if (nextToken.kind === 'number' && index + 1 < amountIndex) return false;
  if (token.text === '1' || /^[x×@]$/i.test(nextToken.text)) return true;
  if (layout.amountPosition === 'second') return true;
  if (followingToken?.kind !== 'money') return layout.quantityPosition === 'afterDescription';
  return multiplyTokens(token, nextToken) === followingToken.amountCents;
}

/** Finds the amount of `$65 exam` or `Exam 58.00 Dr. Lee`. Returns -1 when there is none. */
function findEmbeddedAmountIndex(tokens: Token[], cells: Token[]): number {
  for (let index = tokens.length - 1; index >= 0; index--) {
    const token = tokens[index];
    if (token?.kind !== 'money') continue;
    if (token.hasCurrency) return index;
    if (!isMeasurement(tokens, index) && !cells.some(isNumeric)) return index;
  }
  return -1;
}

function isMeasurement(tokens: Token[], index: number): boolean {
  return MEASUREMENT_UNIT.test(tokens[index + 1]?.text ?? '');
}

function buildDescription(tokens: Token[], layout: ColumnLayout): string {
  const words = tokens.slice(countLeadingCells(tokens, layout)).map((token) => token.text);
  return words
    .join(' ')
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/\u00a0/g, ' ')
    .replace(/^[-:=* ]{1,8}|[:=*†@ ]{1,8}$| -$/g, '');
}

/** Counts the tokens of the date, patient, quantity and code columns before the description. */
function countLeadingCells(tokens: Token[], layout: ColumnLayout): number {
  let count = 0;
  if (LIST_NUMBER.test(tokens[0]?.text ?? '') || SHORT_DATE.test(tokens[0]?.text ?? '')) count++;
  while (tokens[count]?.kind === 'date') count++;
  if (layout.hasLeadingName) count = skipNameCell(tokens, count);
  if (layout.hasLeadingCode && /\d/.test(tokens[count]?.text ?? '')) count++;

  if (layout.quantityPosition === 'beforeDescription') {
    // Only a row with a date names its patient before the quantity.
    const searchLength = tokens[0]?.kind === 'date' ? 3 : 1;
    count += tokens.slice(count, count + searchLength).findIndex(isNumeric) + 1;
  } else if (tokens[count]?.kind === 'number' && tokens[count + 1]?.isCellStart) {
    count++;
  }
  return count < tokens.length ? count : 0;
}

/** Returns the start of the cell after the one at `index`, or `index` when the name is blank. */
function skipNameCell(tokens: Token[], index: number): number {
  if (tokens[index]?.kind !== 'word') return index;
  const offset = tokens.slice(index + 1, index + 4).findIndex((token) => token.isCellStart);
  return index + offset + 1;
}
