const MAX_QUOTED_LENGTH = 60;

/** Quotes text from an unvalidated file for a message, truncated to `MAX_QUOTED_LENGTH`. */
export function quoteText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}
