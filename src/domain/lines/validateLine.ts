import type { FormatCents } from '../format/formatter';
import { MAX_LINES_PER_CLAIM } from '../inputLimits';
import type { LineError, LineInput } from './lineInput';

export const EMPTY_DESCRIPTION_MESSAGE = 'Enter what the line is for';

/** Checks the rules that involve several fields of a normalized `line`. */
export function validateLine(line: LineInput, formatCents: FormatCents): LineError | undefined {
  const { billedCents, allowedCents } = line;
  if (line.description === '') {
    return { fieldName: 'description', message: EMPTY_DESCRIPTION_MESSAGE };
  }
  if (allowedCents === undefined) {
    if (line.decision !== 'partial') return undefined;
    return { fieldName: 'allowedCents', message: 'Enter the amount the insurer allowed' };
  }

  const isInRange =
    allowedCents >= Math.min(0, billedCents) && allowedCents <= Math.max(0, billedCents);
  if (isInRange) return undefined;
  if (billedCents >= 0 && allowedCents < 0) {
    return { fieldName: 'allowedCents', message: 'Enter an amount of 0 or more' };
  }
  const limitName = billedCents < 0 ? 'the whole discount' : 'the amount billed';
  return {
    fieldName: 'allowedCents',
    message: `Enter ${formatCents(Math.abs(billedCents))} or less, ${limitName}`,
  };
}

/** Returns the user's message when `addedCount` more lines do not fit in a claim. */
export function validateLineCount(currentCount: number, addedCount: number): string | undefined {
  const freeCount = MAX_LINES_PER_CLAIM - currentCount;
  if (addedCount <= freeCount) return undefined;
  const capacity = freeCount > 0 ? `There is room for ${freeCount} more.` : 'This one is full.';
  return `A claim holds up to ${MAX_LINES_PER_CLAIM} lines. ${capacity}`;
}
