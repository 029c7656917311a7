import type { InvoiceLine, LineDecision } from '../records/invoiceLine';
import type { LineInput } from './lineInput';

/** One decision for several lines. `partial` needs an amount for each line, so it is not one. */
export type BulkDecision = Pick<
  InvoiceLine,
  'reasonCode' | 'explanation' | 'isDisputed' | 'disputeNote'
> & { decision: Exclude<LineDecision, 'partial'> };

/** A line that already has the decision keeps each value that `bulkDecision` leaves blank. */
export function applyLineDecision(line: InvoiceLine, bulkDecision: BulkDecision): LineInput {
  const keptValues = line.decision === bulkDecision.decision ? line : undefined;
  return {
    ...line,
    decision: bulkDecision.decision,
    allowedCents: keptValues?.allowedCents,
    reasonCode: bulkDecision.reasonCode || keptValues?.reasonCode,
    explanation: bulkDecision.explanation || keptValues?.explanation,
    isDisputed: bulkDecision.isDisputed || line.isDisputed,
    disputeNote: bulkDecision.disputeNote || line.disputeNote,
  };
}
