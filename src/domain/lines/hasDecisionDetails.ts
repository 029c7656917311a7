import type { LineInput } from './lineInput';

/** Whether the user entered more about `line` than its decision. */
export function hasDecisionDetails({ allowedCents, reasonCode, explanation }: LineInput): boolean {
  return [allowedCents, reasonCode, explanation].some((detail) => detail !== undefined);
}
