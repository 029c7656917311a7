/** Returns equal keys for conditions that differ only in letter case or outer whitespace. */
export function getConditionKey(condition: string | undefined): string {
  return condition === undefined ? '' : condition.trim().toLowerCase();
}
