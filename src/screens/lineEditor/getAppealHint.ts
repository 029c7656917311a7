import type { Claim } from '../../domain/records/claim';
import type { InvoiceLine } from '../../domain/records/invoiceLine';

/** Returns the hint under the decision field when a change to `lines` would be logged. */
export function getAppealHint(claim: Claim, lines: InvoiceLine[]): string | undefined {
  const isLogged = claim.status === 'appealed' && lines.some((line) => line.decision !== 'pending');
  return isLogged ? 'If you change it, the earlier decision stays on the timeline.' : undefined;
}
