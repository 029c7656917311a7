/** Digits and separators up to the first word. Capitals after a hyphen, as in 555-PETS, are keys. */
const NUMBER_PATTERN = /\+?\(?\d(?:-[A-Z]+\b|[\d\s().\u2010-\u2015-]|\/(?=\d))*/;
const EXTENSION_PATTERN = /^,?\s*(?:ext(?:ension)?|opt(?:ion)?|x|#|,)[\s.:]*(\d+)/i;
const KEYPAD_DIGITS = '22233344455566677778889999';

function getKeypadDigit(letter: string): string {
  return KEYPAD_DIGITS.charAt(letter.charCodeAt(0) - 'A'.charCodeAt(0));
}

/** Returns the `tel:` URL of the first number in `text`, or undefined when it has no digits. */
export function createTelephoneUrl(text: string): string | undefined {
  const match = NUMBER_PATTERN.exec(text);
  if (match === null) return undefined;
  const dialedNumber = match[0]
    // In "+44 (0)20 …" the trunk prefix is not dialed.
    .replace(/^(\+\d+[\s-]*)\(0\)/, '$1')
    .replace(/[A-Z]/g, getKeypadDigit)
    .replace(/[^\d+]/g, '');
  const extension = EXTENSION_PATTERN.exec(text.slice(match.index + match[0].length))?.[1];
  // The dialer pauses at a comma.
  return extension === undefined ? `tel:${dialedNumber}` : `tel:${dialedNumber},${extension}`;
}
