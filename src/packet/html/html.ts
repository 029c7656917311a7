/** Markup that needs no further escaping. Only the `html` tag creates it from user text. */
export type Html = { readonly markup: string };

/** `false` and `undefined` render nothing, so that a template can hold a condition. */
type HtmlValue = Html | readonly Html[] | string | number | false | undefined;

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function toMarkup(value: HtmlValue): string {
  if (value === undefined || value === false) return '';
  if (typeof value !== 'object') return escapeText(String(value));
  return 'markup' in value ? value.markup : value.map(({ markup }) => markup).join('');
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}
