import type { InvoiceLine } from '../records/invoiceLine';

const COMMON_REASONS = [
  'Exam fee not covered',
  'Pre-existing condition',
  'Within the waiting period',
  'Routine or preventive care',
  'Food or supplements',
  'Above the usual charge',
  'Tax or admin fee',
  'Records missing',
];
/** A longer explanation does not fit on a chip. */
const MAX_SUGGESTION_LENGTH = 60;

/** Returns the explanations already on `claimLines`, then the reasons that insurers often give. */
export function listReasonSuggestions(claimLines: readonly InvoiceLine[]): string[] {
  const usedReasons = claimLines
    .map((line) => line.explanation ?? '')
    .filter((reason) => reason !== '' && reason.length <= MAX_SUGGESTION_LENGTH);
  return [...new Set([...usedReasons, ...COMMON_REASONS])];
}
