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
  /** The only amount column is a unit price. */
  hasUnitPriceOnly: boolean;
};

const DESCRIPTION = createWordSet(`description descriptions item items service services product
  products details particulars procedure treatment beschreibung bezeichnung leistung beskrivning
  benamning beskrivelse omschrijving designation libelle descripcion concepto descrizione descricao`);
const QUANTITY = createWordSet(`qty quantity quant units menge anzahl antal antall aantal qte
  quantite cantidad cant quantita qtd`);
const CODE = createWordSet('code sku ref pos nr no artnr');
const AMOUNT = createWordSet(`amount total charge charges ext extended subtotal gross net debit high
  betrag gesamt summe belopp summa belop bedrag totaal montant importe importo valor`);
const PRICE = createWordSet(
  'price cost fee rate each preis einzelpreis pris prijs prix pu precio prezzo',
);
const AFTER_AMOUNT = createWordSet('balance tax vat gst hst mwst moms btw tva iva');
const NAME = createWordSet('patient pet animal for provider staff doctor dr vet');
const OTHER = createWordSet(`date name unit line
  per discount disc payments credit credits low inc incl ex excl of and by performed a datum ht ttc
  fecha usd gbp eur cad aud nzd`);
const HEADINGS = [DESCRIPTION, QUANTITY, CODE, AMOUNT, PRICE, AFTER_AMOUNT, NAME, OTHER];

/** Whether `text` consists of column headings alone, such as `Qty` or `Date Item Amount`. */
export function isHeaderText(text: string): boolean {
  if (/\d/.test(text)) return false;
  const words = getLabelWords(text);
  const headingCount = words.filter((word) => HEADINGS.some((set) => set.has(word))).length;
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
    hasUnitPriceOnly:
      headings.some((word) => word === 'unit' || word === 'each') &&
      !headings.some((word) => AMOUNT.has(word)),
  };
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
    headings.some((word) => AMOUNT.has(word) || PRICE.has(word))
  );
}
