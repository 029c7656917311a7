/** Returns `text` without outer whitespace, or undefined when nothing remains. */
export function trimToUndefined(text: string | undefined): string | undefined {
  return text?.trim() || undefined;
}
