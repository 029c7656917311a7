import type { DecimalSeparator } from '../format/deviceLocale';
import { classifyLabel } from './classifyLabel';
import type { ColumnLayout } from './columnHeader';
import { createToken } from './createToken';
import { joinAmountWords, type SpaceGrouping } from './joinAmountWords';
import { joinWrappedDescriptions } from './joinWrappedDescriptions';
import { mergeCellRows } from './mergeCellRows';
import { type InvoiceRow, readRow } from './readRow';
import { measureWordSpacing, splitWords } from './splitWords';

export type NumberFormat = { decimalSeparator: DecimalSeparator; spaceGrouping: SpaceGrouping };

/** Some systems print the vet's name between a description and its amount. */
const PROVIDER_NAME =
  /^(?:(?:dr\.?|provider:|staff:)(?:\s+[^\s\d]+){1,3}|(?:[^\s\d]+\s+){1,3}(?:dvm|vmd|mrcvs))$/i;
const FORMATTED_AMOUNT = /\d[.,]\d\d/;

/** Reads `rowTexts` into rows that each hold a whole description and its numbers. */
export function readRows(
  rowTexts: string[],
  layout: ColumnLayout,
  numberFormat: NumberFormat,
): InvoiceRow[] {
  const wordSpacing = measureWordSpacing(rowTexts);
  const rows = rowTexts
    .filter((rowText, index) => !isProviderRow(rowText, rowTexts[index - 1]))
    .map((rowText) => {
      const spaceGrouping = getRowSpaceGrouping(rowText, numberFormat.spaceGrouping);
      const tokens = joinAmountWords(splitWords(rowText, wordSpacing), spaceGrouping).map((word) =>
        createToken(word, numberFormat.decimalSeparator),
      );
      return readRow(rowText, tokens, layout);
    });
  return joinWrappedDescriptions(mergeCellRows(rows));
}

function isProviderRow(rowText: string, upperText: string | undefined): boolean {
  return (
    PROVIDER_NAME.test(rowText) && upperText !== undefined && !FORMATTED_AMOUNT.test(upperText)
  );
}

/** Totals, tax and payments have no quantity that a digit group could be mistaken for. */
function getRowSpaceGrouping(rowText: string, spaceGrouping: SpaceGrouping): SpaceGrouping {
  if (spaceGrouping !== 'afterQuantity') return spaceGrouping;
  const hasQuantity = ['item', 'totalOrItem', 'paymentOrItem'].includes(classifyLabel(rowText));
  return hasQuantity ? spaceGrouping : 'always';
}
