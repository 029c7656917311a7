import { trimToUndefined } from '../text/trimToUndefined';
import type { LineInput } from './lineInput';

/** Trims the text of `line` and drops the values that its decision has no use for. */
export function normalizeLine(line: LineInput): LineInput {
  const { id, claimId, billedCents, decision, allowedCents } = line;
  const description = line.description.trim();
  if (billedCents < 0) {
    return { id, claimId, description, billedCents, decision: 'pending', allowedCents };
  }

  const pendingLine = { id, claimId, description, billedCents, decision };
  if (decision === 'pending') return pendingLine;

  const isDisputed = line.isDisputed === true && decision !== 'covered';
  return {
    ...pendingLine,
    allowedCents: decision === 'denied' ? undefined : allowedCents,
    reasonCode: trimToUndefined(line.reasonCode),
    explanation: trimToUndefined(line.explanation),
    isDisputed: isDisputed || undefined,
    disputeNote: isDisputed ? trimToUndefined(line.disputeNote) : undefined,
  };
}
