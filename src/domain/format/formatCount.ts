/** Formats `count` with its noun: `1 line`, `2 lines`. */
export function formatCount(
  count: number,
  singularNoun: string,
  pluralNoun = `${singularNoun}s`,
): string {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}
