const INVISIBLE_CHARACTERS =
  /[\0-\b\u000e-\u001f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SPACES = /[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const APOSTROPHES = /[\u2018\u2019]/g;
const LIGATURES_AND_FULL_WIDTH_FORMS = /[\ufb00-\ufb06\uff01-\uff5e\uffe0-\uffe6]/g;

/** Replaces the typographic characters of PDFs, web pages and keyboards with their plain forms. */
export function normalizeTypography(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SPACES, ' ')
    .replace(DASHES, '-')
    .replace(APOSTROPHES, "'")
    .replace(LIGATURES_AND_FULL_WIDTH_FORMS, (character) => character.normalize('NFKC'));
}
