import { CURRENCIES } from './currencies';

const SIGN_PATTERN = '(?:us|ca|au|nz|hk|mx|cn|[acrs])?[$£¥฿\\u20a0-\\u20c0]';
const WORD_PATTERN = '(?:[dns]?kr|s?fr|rs)\\.?|kč|zł|euros?|dollars?|pounds?|bucks|quid';
const CODE_PATTERN = CURRENCIES.map(({ code }) => code).join('|');

/** Regular expression source for a currency sign, word or code. Use it with the `i` flag. */
export const CURRENCY_PATTERN = `(?:${SIGN_PATTERN}|${CODE_PATTERN}|${WORD_PATTERN})`;
