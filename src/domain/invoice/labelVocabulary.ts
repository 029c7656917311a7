import { createWordSet } from './labelWords';

// The words that invoices use outside their items, in English and the languages of the supported
// currencies. They are written as `getLabelWords` returns them.

export const TOTAL_WORDS = createWordSet(`total totals sum gesamt gesamtbetrag gesamtsumme summe
  endbetrag endsumme rechnungssumme rechnungsbetrag brutto totalt summa totalbelopp ialt totaal totaalbedrag totale yhteensa
  razem suma celkem altogether`);

export const SUBTOTAL_WORDS = createWordSet(`subtotal subtotals zwischensumme nettobetrag delsumma
  subtotaal subtotale imponible imponibile veroton nettosumme`);

/** Beside a total word, these make it the total of a part of the invoice. */
export const PARTIAL_TOTAL_WORDS = createWordSet(`sub sous patient pet animal page net netto ex excl
  exkl ekskl excluding before pre ht`);

export const DUE_WORDS = createWordSet(`due balance outstanding owing payable pay betala betale
  betalen zahlen zahlbetrag offener restbetrag betaling maksettava payer pagar saldo solde`);

export const TAX_WORDS = createWordSet(`tax taxes vat gst hst pst qst tps tvq mwst ust
  umsatzsteuer mehrwertsteuer moms mva btw tva iva dph alv`);

export const DISCOUNT_WORDS = createWordSet(`discount discounts disc coupon voucher promo promotion
  rebate savings saving rabatt rabat nachlass korting remise descuento sconto desconto sleva`);

export const ROUNDING_WORDS = createWordSet(
  'rounding rundung avrundning oresavrundning afronding arrondi',
);

/** These mark a payment wherever they stand in a label. */
export const PAYMENT_WORDS = createWordSet(`payment payments pmt pymt paid prepaid prepayment
  tendered visa mastercard amex maestro eftpos interac carecredit scratchpay paypal venmo zelle bacs
  debit refund refunded contactless bezahlt gezahlt zahlung kartenzahlung anzahlung betalt betalning swish
  vipps mobilepay betaald paye reglement acompte pagado pagato pago dankort pankkikortti maksettu direktreglering direkteoppgjor`);

/** These also occur in treatments, such as `Bandage change` and `Post-op check`. */
export const AMBIGUOUS_PAYMENT_WORDS = createWordSet(`cash check cheque card change deposit discover
  mc eft transfer received insurance insurer excess deductible copay coinsurance reimbursement sjalvrisk egenandel selvrisiko
  express bar karte kort pin carte cb tarjeta efectivo`);

export const FEE_WORDS = createWordSet('surcharge fee fees');

/** These accompany the words above and never name an item on their own. */
export const NEUTRAL_WORDS =
  createWordSet(`a the of for to on by in at from this your today now and is
  less plus after with invoice invoiced bill billed order receipt estimate estimated visit account
  client customer current new grand final gross amount amt charge charges charged cost price value items
  item services products goods sale sales inc incl inkl including includes included inclusive which
  state county city local rate standard taxable applied remaining credit bank american ending no thank
  you please low high direct claim surgery usd gbp eur cad aud nzd chf sek nok dkk kr r att kvar noch sis til zu te i
  alt ttc zzgl davon enthalten enthaltene varav heraf herav dont waarvan montant importe base betrag
  belopp bedrag de da do`);

/** These start a row about the client, the patient or the document. */
export const METADATA_WORDS =
  createWordSet(`invoice inv receipt estimate statement order account acct
  client customer owner patient pet name date phone tel telephone ph fax mobile page weight wt age dob
  sex breed species temp temperature id ref reference auth authorization approval policy abn reg
  registration suite po zip postcode rechnung rechnungsnummer faktura fakturanummer facture factura
  factuur datum telefon gewicht vikt poids seite sida`);

/** These may follow a word of `METADATA_WORDS`. */
export const METADATA_SUFFIX_WORDS = createWordSet(
  'no nr num number id code box of kg lb lbs name date weight',
);

/** These mark a sentence, such as a note in an email, or an item that was not charged. */
export const NOTE_WORDS =
  createWordSet(`you your we our please thank thanks will is are was were has
  have been may declined points`);
