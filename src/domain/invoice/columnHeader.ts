import { createWordSet, getLabelWords } from './labelWords';

/** What the column headings of an invoice say about its rows. */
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

const DESCRIPTION = createWordSet(`description descriptions item items service services product
  products what expense details particulars procedure treatment beschreibung bezeichnung leistung beskrivning
  benamning beskrivelse omschrijving designation libelle descripcion concepto descrizione descricao
  tekst text artikel vare varenavn produkt tuote tuotenimi nimike kuvaus`);
const QUANTITY = createWordSet(`qty quantity quant units menge anzahl antal antall aantal qte
  quantite cantidad cant quantita qtd anz maara`);
const CODE = createWordSet('code sku ref pos nr no artnr');
const AMOUNT = createWordSet(`amount total charge charges ext extended subtotal gross net debit high
  betrag gesamt summe belopp summa belop bedrag totaal montant importe importo valor billed
  charged claimed submitted belob yhteensa gesamtpreis netto brutto`);
const PRICE = createWordSet(
  'price cost fee rate each preis einzelpreis pris prijs prix pu precio prezzo hinta',
);
const AFTER_AMOUNT = createWordSet('balance tax vat gst hst mwst moms btw tva iva mva alv ust');
const SETTLEMENT = createWordSet(`allowed approved covered eligible ineligible excluded denied
  deductible excess paid reimbursed reimbursement refund refunded insurance insurer share
  erstattet erstattung ersattning erstatning korvaus`);
const NAME = createWordSet('patient pet animal for provider staff doctor dr vet clinic');
const OTHER = createWordSet(`date name unit line member my not note notes
  per discount disc payments credit credits low inc incl ex excl of and by performed a datum ht ttc
  fecha usd gbp eur cad aud nzd`);
const HEADING_SETS = [
  DESCRIPTION,
  QUANTITY,
  CODE,
  AMOUNT,
  PRICE,
  AFTER_AMOUNT,
  SETTLEMENT,
  NAME,
  OTHER,
];
const HEADINGS = new Set(HEADING_SETS.flatMap((headingSet) => [...headingSet]));

/** Whether `text` consists of column headings alone, such as `Qty` or `Date Item Amount`. */
export function isHeaderText(text: string): boolean {
  if (/\d/.test(text)) return false;
  const words = getLabelWords(text);
  const headingCount = words.filter((word) => HEADINGS.has(word)).length;
  // A full header row may have a heading that is not listed here.
  const toleratedCount = headingCount >= 3 ? 1 : 0;
  return headingCount > 0 && words.length - headingCount <= toleratedCount;
}

/** Reads the first header among `rows`, which is one row or one heading per row. */
export function detectColumnLayout(rows: string[]): ColumnLayout {
  const headings = findHeadings(rows);
  const descriptionIndex = headings.findIndex((word) => DESCRIPTION.has(word));
  const quantityIndex = headings.findIndex((word) => QUANTITY.has(word));
  const leadingHeadings = headings.slice(0, Math.max(descriptionIndex, 0));
  const [previousHeading = '', lastHeading = ''] = headings.slice(-2);
  const quantityPosition =
    quantityIndex < descriptionIndex ? 'beforeDescription' : 'afterDescription';

  return {
    hasHeader: headings.length > 0,
    quantityPosition: quantityIndex === -1 ? undefined : quantityPosition,
    hasLeadingCode: leadingHeadings.some((word) => CODE.has(word)),
    hasLeadingName: leadingHeadings.some((word) => NAME.has(word)),
    hasColumnAfterAmount: AFTER_AMOUNT.has(lastHeading) && !/^(inc|ex)/.test(previousHeading),
    amountPosition: findAmountPosition(headings, descriptionIndex, quantityIndex),
    hasUnitPriceOnly:
      headings.some((word) => word === 'unit' || word === 'each') &&
      !headings.some((word) => AMOUNT.has(word)),
  };
}

function findAmountPosition(
  headings: string[],
  descriptionIndex: number,
  quantityIndex: number,
): ColumnLayout['amountPosition'] {
  const amountIndex = headings.findIndex(isAmountHeading);
  const trailingHeadings = headings.slice(amountIndex + 1);
  if (trailingHeadings.some((word) => SETTLEMENT.has(word))) {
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
    headings.some((word) => DESCRIPTION.has(word) || QUANTITY.has(word)) &&
    headings.some(isAmountHeading)
  );
}

function isAmountHeading(word: string): boolean {
  return AMOUNT.has(word) || PRICE.has(word);
}
