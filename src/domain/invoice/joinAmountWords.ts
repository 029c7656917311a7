import { CURRENCY_PATTERN } from '../money/currencyPattern';
import type { Word } from './splitWords';

/**
 * When `1 640,50` is one amount and not a quantity and an amount. With `inCell` it has to start a
 * cell or follow its currency; with `afterQuantity` it may also follow another number.
 */
export type SpaceGrouping = 'never' | 'inCell' | 'afterQuantity' | 'always';

export type AmountWord = Word & {
  /** The word's first digit group could be a quantity instead. */
  isAmbiguous?: boolean;
};

// `R` is the rand. `Fr` is also a catheter size and `pounds` a weight.
const CURRENCY_WORD = new RegExp(`^(?!fr$|pounds?$)[-(]?(?:${CURRENCY_PATTERN}|R)\\)?$`, 'i');
const FIRST_DIGIT_GROUP = /^[-(]?[$£€R]?[1-9]\d{0,2}(?: \d{3})?$/;
const NEXT_DIGIT_GROUP = /^\d{3}(?:[.,]\d\d(?!\d)|[.,:]-|$)/;
const BARE_NUMBER = /^[-(]?\d[\d.,' ]*[-:)]{0,2}$/;
/** A quantity, a price or a tax rate. */
const NUMBER_CELL = /^(?:[-(]?\d[\d.,' ]*[-:)%]{0,2}|%|stk?\.?|kpl)$/i;
const ENDS_WITH_NUMBER = /\d[-)]?$/;

/** Joins the words that form one amount: digit groups, the currency and a `CR` suffix. */
export function joinAmountWords(words: Word[], spaceGrouping: SpaceGrouping): AmountWord[] {
  return joinCurrencies(spaceGrouping === 'never' ? words : joinDigitGroups(words, spaceGrouping));
}

function joinDigitGroups(words: Word[], spaceGrouping: SpaceGrouping): AmountWord[] {
  const joinedWords: AmountWord[] = [];
  for (const word of words) {
    const firstGroup = joinedWords[joinedWords.length - 1];
    const isGroupPair =
      firstGroup !== undefined &&
      !word.isCellStart &&
      FIRST_DIGIT_GROUP.test(firstGroup.text) &&
      NEXT_DIGIT_GROUP.test(word.text);
    if (!isGroupPair) {
      joinedWords.push(word);
      continue;
    }

    const precedingText = joinedWords[joinedWords.length - 2]?.text ?? '';
    const isCertain =
      firstGroup.isCellStart ||
      CURRENCY_WORD.test(precedingText) ||
      (spaceGrouping !== 'inCell' && NUMBER_CELL.test(precedingText));
    if (isCertain || spaceGrouping === 'always') {
      joinedWords[joinedWords.length - 1] = {
        ...joinWords(firstGroup, word),
        isAmbiguous: !isCertain,
      };
    } else {
      joinedWords.push(word);
    }
  }
  return joinedWords;
}

function joinCurrencies(words: AmountWord[]): AmountWord[] {
  // In `28,40 € 56,80 €` a sign belongs to the number before it; in `1 $ 58.00`, to the next one.
  const isSuffixStyle = words.some(
    (word, index) =>
      CURRENCY_WORD.test(word.text) && !BARE_NUMBER.test(words[index + 1]?.text ?? ''),
  );

  const joinedWords: AmountWord[] = [];
  for (const word of words) {
    const previousWord = joinedWords[joinedWords.length - 1];
    const previousText = previousWord?.text ?? '';
    const isPrefixed =
      !isSuffixStyle && CURRENCY_WORD.test(previousText) && BARE_NUMBER.test(word.text);
    const isSuffix =
      ((isSuffixStyle && CURRENCY_WORD.test(word.text)) || /^cr$/i.test(word.text)) &&
      ENDS_WITH_NUMBER.test(previousText);

    if (previousWord !== undefined && (isPrefixed || isSuffix)) {
      joinedWords[joinedWords.length - 1] = joinWords(previousWord, word);
    } else {
      joinedWords.push(word);
    }
  }
  return joinedWords;
}

function joinWords(firstWord: AmountWord, secondWord: AmountWord): AmountWord {
  return { ...firstWord, text: `${firstWord.text} ${secondWord.text}` };
}
