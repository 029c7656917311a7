import { createWordSet } from './labelWords';

// The words of column headings, written as `getLabelWords` returns them.

export const DESCRIPTION_HEADINGS =
  createWordSet(`description descriptions item items service services product
  products what expense details particulars procedure treatment beschreibung bezeichnung leistung beskrivning
  benamning beskrivelse omschrijving designation libelle descripcion concepto descrizione descricao
  tekst text artikel vare varenavn produkt tuote tuotenimi nimike kuvaus`);
export const QUANTITY_HEADINGS =
  createWordSet(`qty quantity quant units menge anzahl antal antall aantal qte
  quantite cantidad cant quantita qtd anz maara`);
export const CODE_HEADINGS = createWordSet('code sku ref pos nr no artnr');
export const AMOUNT_HEADINGS =
  createWordSet(`amount total charge charges ext extended subtotal gross net debit high
  betrag gesamt summe belopp summa belop bedrag totaal montant importe importo valor billed
  charged claimed submitted belob yhteensa gesamtpreis netto brutto`);
const PRICE_HEADINGS = createWordSet(
  'price cost fee rate each preis einzelpreis pris prijs prix pu precio prezzo hinta',
);
export const AFTER_AMOUNT_HEADINGS = createWordSet(
  'balance tax vat gst hst mwst moms btw tva iva mva alv ust',
);
/** The columns of an insurer's statement that follow the billed amount. */
export const SETTLEMENT_HEADINGS =
  createWordSet(`allowed approved covered eligible ineligible excluded denied
  deductible excess paid reimbursed reimbursement refund refunded insurance insurer share
  erstattet erstattung ersattning erstatning korvaus`);
export const NAME_HEADINGS = createWordSet(
  'patient pet animal for provider staff doctor dr vet clinic',
);
const OTHER_HEADINGS = createWordSet(`date name unit line member category status my not note notes
  per discount disc payments credit credits low inc incl ex excl of and by performed a datum ht ttc
  fecha usd gbp eur cad aud nzd`);
export const AMOUNT_OR_PRICE_HEADINGS = new Set([...AMOUNT_HEADINGS, ...PRICE_HEADINGS]);
const HEADING_SETS = [
  DESCRIPTION_HEADINGS,
  QUANTITY_HEADINGS,
  CODE_HEADINGS,
  AMOUNT_HEADINGS,
  PRICE_HEADINGS,
  AFTER_AMOUNT_HEADINGS,
  SETTLEMENT_HEADINGS,
  NAME_HEADINGS,
  OTHER_HEADINGS,
];
export const ALL_HEADINGS = new Set(HEADING_SETS.flatMap((headingSet) => [...headingSet]));
