import { removeAccents } from './removeAccents';

const NON_ASCII = /[\u0080-\uffff]/;
/** Letters and punctuation that Unicode decomposition leaves unchanged. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '\u2018': "'",
  '\u2019': "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` in lower case and without accents, for comparison. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText;
  return removeAccents(lowerCaseText).replace(
    REPLACED_CHARACTERS,
    (character) => REPLACEMENTS[character] ?? character,
  );
}
