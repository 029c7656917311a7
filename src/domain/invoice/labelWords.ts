import { MAX_LABEL_LENGTH } from '../inputLimits';
import { foldText } from '../text/foldText';

/** Returns the words of `label` in lower case, without accents, numbers or punctuation. */
export function getLabelWords(label: string): string[] {
  const words = foldText(label.slice(0, MAX_LABEL_LENGTH))
    .replace(/'s\b|\(s\)|\.(?=[a-z]\b)/g, '')
    .match(/[a-z\u0370-\u1fff\u3040-\ud7ff][a-z\d\u0370-\u1fff\u3040-\ud7ff]*/g);
  return words ?? [];
}

/** Creates a set from `words`, which are separated by white space. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}
