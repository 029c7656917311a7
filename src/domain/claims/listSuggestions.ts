import { getConditionKey } from '../reconciliation/getConditionKey';
import type { Claim } from '../records/claim';

/** Returns the distinct values of `fieldName` in the order of `claims`, ignoring letter case. */
export function listSuggestions(
  claims: readonly Claim[],
  fieldName: 'clinic' | 'condition',
): string[] {
  const valuesByKey = new Map<string, string>();
  claims.forEach(({ [fieldName]: value }) => {
    const key = getConditionKey(value);
    if (value !== undefined && !valuesByKey.has(key)) valuesByKey.set(key, value);
  });
  return Array.from(valuesByKey.values());
}
