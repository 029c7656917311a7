import {
  AMBIGUOUS_PAYMENT_WORDS,
  DISCOUNT_WORDS,
  DUE_WORDS,
  FEE_WORDS,
  METADATA_SUFFIX_WORDS,
  METADATA_WORDS,
  NEUTRAL_WORDS,
  NOTE_WORDS,
  PARTIAL_TOTAL_WORDS,
  PAYMENT_WORDS,
  ROUNDING_WORDS,
  SUBTOTAL_WORDS,
  TAX_WORDS,
  TOTAL_WORDS,
} from './labelVocabulary';
import { getLabelWords } from './labelWords';

export type LabelKind =
  | 'item'
  /** A card surcharge or rounding, which may be printed below the total. */
  | 'fee'
  | 'tax'
  | 'discount'
  /** `Total tax` or `Includes VAT`: usually a restatement, but at times the only tax row. */
  | 'taxSummary'
  | 'discountSummary'
  | 'total'
  | 'subtotal'
  /** `Biscuit total` or `Total Health profile`: only the amount distinguishes them. */
  | 'totalOrItem'
  | 'due'
  | 'previousBalance'
  | 'payment'
  /** `Insurance` or `Check` beside other words: a payment when the amount is negative. */
  | 'paymentOrItem'
  | 'metadata'
  | 'note';

const SUMMARY_WORD_SETS = [
  TOTAL_WORDS,
  SUBTOTAL_WORDS,
  PARTIAL_TOTAL_WORDS,
  DUE_WORDS,
  TAX_WORDS,
  DISCOUNT_WORDS,
  AMBIGUOUS_PAYMENT_WORDS,
  NEUTRAL_WORDS,
];
const SUMMARY_WORDS = new Set(SUMMARY_WORD_SETS.flatMap((wordSet) => [...wordSet]));
const PREVIOUS_BALANCE =
  /\b(?:(?:previous|prev|prior|old|opening|beginning|starting|past|last) (?:\w+ )?(?:balance|due)|(?:carried|brought|balance) (?:forward|fwd|over)|balance [bc] f|overdue|ubertrag)\b/;
const TOTAL_PHRASE = /\b(?:comes|came|adds up) to$|^all (?:in|together)$/;
const BALANCE_AGES = /\b30\b.{0,16}\b60\b.{0,16}\b90\b/;
const PRESCRIPTION_OR_VITALS = /^(?:give|lot|batch|refills)\b|\b(?:weight|expires|expiry)$/;
const WAIVED_AMOUNT = /\b(?:courtesy (?:adjustment|credit)|write off|goodwill)\b/;
const MASKED_CARD_NUMBER = /[x*•]{4} ?\d{4}|ending (?:in )?\d{4}/i;
const LABORATORY_TOTAL = /\b(?:t[34]|thyroxine|protein|bilirubin|calcium|solids|ige)\b/;
const INCLUDED_TAX =
  /\b(?:includes|included|which|davon|enthaltene?|varav|hera[fv]|dont|waarvan|sis)\b/;
const TAX_QUALIFIER =
  /\b(?:in[ck]l?|including|inclusive|ex[ck]?l?|ekskl|excluding|before|pre|after|with|plus|no)\b/;
const DISCOUNTED_PRICE = /\b(?:after|with|incl?|includes|including) (?:\w+ )?discount\b/;

function hasAnyWord(words: string[], wordSet: ReadonlySet<string>): boolean {
  return words.some((word) => wordSet.has(word));
}

/** Classifies the amount beside `label` by the label's words. */
export function classifyLabel(label: string): LabelKind {
  const words = getLabelWords(label);
  const phrase = words.join(' ');

  if (PREVIOUS_BALANCE.test(phrase) || BALANCE_AGES.test(label)) return 'previousBalance';
  if (TOTAL_PHRASE.test(phrase)) return 'total';
  if (hasAnyWord(words, ROUNDING_WORDS)) return 'fee';
  if (isMetadata(label, words) || PRESCRIPTION_OR_VITALS.test(phrase)) return 'metadata';

  const hasPaymentWord = hasAnyWord(words, PAYMENT_WORDS) || MASKED_CARD_NUMBER.test(label);
  const isSummary = words.every((word) => SUMMARY_WORDS.has(word));
  if (isSummary && !hasPaymentWord) return classifySummary(words);
  if (
    hasAnyWord(words, FEE_WORDS) &&
    !hasAnyWord(words, TOTAL_WORDS) &&
    !hasAnyWord(words, NOTE_WORDS)
  ) {
    return hasPaymentWord || /\b(?:card|surcharge)\b/.test(phrase) ? 'fee' : 'item';
  }
  if (hasPaymentWord && !hasAnyWord(words, DISCOUNT_WORDS)) return 'payment';
  if (/\bsaved\b/.test(phrase)) return 'note';
  if (hasAnyWord(words, NOTE_WORDS)) return 'note';
  if (hasAnyWord(words, SUBTOTAL_WORDS) || /\b(?:sub total|totals? for)\b/.test(phrase))
    return 'subtotal';
  if (isDiscount(label)) return hasAnyWord(words, TOTAL_WORDS) ? 'discountSummary' : 'discount';
  if (/\b(?:balance|amount|total) due\b/.test(phrase)) return 'due';
  if (hasAnyWord(words, TOTAL_WORDS)) return LABORATORY_TOTAL.test(phrase) ? 'item' : 'totalOrItem';
  if (/\btax$|\bsales tax\b|^(?:tax|vat|gst|hst)\b/.test(phrase) && !TAX_QUALIFIER.test(phrase)) {
    return 'tax';
  }
  return hasAnyWord(words, AMBIGUOUS_PAYMENT_WORDS) ? 'paymentOrItem' : 'item';
}

/** Classifies a label that has no word of an item in it. */
function classifySummary(words: string[]): LabelKind {
  const phrase = words.join(' ');
  const isTotal =
    hasAnyWord(words, TOTAL_WORDS) ||
    hasAnyWord(words, SUBTOTAL_WORDS) ||
    phrase.startsWith('i alt');
  const isQualified = TAX_QUALIFIER.test(phrase);

  if (hasAnyWord(words, TAX_WORDS)) {
    if (INCLUDED_TAX.test(phrase)) return 'taxSummary';
    if (!isQualified) return isTotal ? 'taxSummary' : 'tax';
    if (!isTotal && !hasAnyWord(words, DUE_WORDS) && !hasAnyWord(words, PARTIAL_TOTAL_WORDS))
      return 'taxSummary';
  }
  if (hasAnyWord(words, DISCOUNT_WORDS) && !isQualified) {
    return isTotal || hasAnyWord(words, NOTE_WORDS) ? 'discountSummary' : 'discount';
  }
  if (hasAnyWord(words, DUE_WORDS)) return 'due';
  if (hasAnyWord(words, AMBIGUOUS_PAYMENT_WORDS)) return 'payment';
  if (
    hasAnyWord(words, SUBTOTAL_WORDS) ||
    hasAnyWord(words, PARTIAL_TOTAL_WORDS) ||
    phrase === 'charges'
  )
    return 'subtotal';
  if (isTotal || /\b(?:amount|value|gross|(?:current|new|today) charges)\b/.test(phrase))
    return 'total';
  if (/\bcredit\b/.test(phrase)) return 'payment';
  return hasAnyWord(words, NOTE_WORDS) ? 'note' : 'item';
}

/** `Exam (10% discount)` and `Exam after discount` are items at a reduced price. */
function isDiscount(label: string): boolean {
  const words = getLabelWords(label.replace(/\([^()]*\)/g, ''));
  const phrase = words.join(' ');
  // `disc` alone is also an intervertebral disc.
  const hasDiscountWord = words.some((word) => word !== 'disc' && DISCOUNT_WORDS.has(word));
  return (hasDiscountWord || WAIVED_AMOUNT.test(phrase)) && !DISCOUNTED_PRICE.test(phrase);
}

/** Matches `Weight`, `Invoice no.` and `Patient: Biscuit`, but not `Weight management diet`. */
function isMetadata(label: string, words: string[]): boolean {
  const [firstWord = '', ...otherWords] = words;
  if (
    /^(?:tax invoice|bill (?:no|number)|(?:vat|gst|hst|tax) (?:no|number|reg|registration|id))\b/.test(
      words.join(' '),
    )
  ) {
    return !words.some((word) => TOTAL_WORDS.has(word));
  }
  if (!METADATA_WORDS.has(firstWord)) return false;
  if (otherWords.every((word) => METADATA_SUFFIX_WORDS.has(word))) return true;

  const separatorIndex = label.search(/[:#]/);
  if (separatorIndex === -1 || words.some((word) => TOTAL_WORDS.has(word))) return false;
  return getLabelWords(label.slice(0, separatorIndex))
    .slice(1)
    .every((word) => METADATA_SUFFIX_WORDS.has(word));
}
