import { createWordSet } from './labelWords';

// The words of column headings, written as `getLabelWords` returns them.

export const DESCRIPTION =
  createWordSet(`description descriptions item items service services product
  products what expense details particulars procedure treatment beschreibung bezeichnung leistung beskrivning
  benamning beskrivelse omschrijving designation libelle descripcion concepto descrizione descricao
  tekst text artikel vare varenavn produkt tuote tuotenimi nimike kuvaus`);
export const QUANTITY = createWordSet(`qty quantity quant units menge anzahl antal antall aantal qte
  quantite cantidad cant quantita qtd anz maara`);
export const CODE = createWordSet('code sku ref pos nr no artnr');
export const AMOUNT =
  createWordSet(`amount total charge charges ext extended subtotal gross net debit high
  betrag gesamt summe belopp summa belop bedrag totaal montant importe importo valor billed
  charged claimed submitted belob yhteensa gesamtpreis netto brutto`);
const PRICE = createWordSet(
  'price cost fee rate each preis einzelpreis pris prijs prix pu precio prezzo hinta',
);
export const AFTER_AMOUNT = createWordSet(
  'balance tax vat gst hst mwst moms btw tva iva mva alv ust',
);
/** What an insurer made of the amount. */
export const SETTLEMENT =
  createWordSet(`allowed approved covered eligible ineligible excluded denied
  deductible excess paid reimbursed reimbursement refund refunded insurance insurer share
  erstattet erstattung ersattning erstatning korvaus`);
export const NAME = createWordSet('patient pet animal for provider staff doctor dr vet clinic');
const OTHER = createWordSet(`date name unit line member category status my not note notes
  per discount disc payments credit credits low inc incl ex excl of and by performed a datum ht ttc
  fecha usd gbp eur cad aud nzd`);
export const AMOUNT_OR_PRICE = new Set([...AMOUNT, ...PRICE]);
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
export const HEADINGS = new Set(HEADING_SETS.flatMap((headingSet) => [...headingSet]));
