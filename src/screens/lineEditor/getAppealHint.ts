import { wasAppealed } from '../../domain/lines/wasAppealed';
import type { Claim } from '../../domain/records/claim';
import type { InvoiceLine } from '../../domain/records/invoiceLine';
import type { TimelineEvent } from '../../domain/records/timelineEvent';

/** Returns the hint under the decision field when a change to `lines` would be logged. */
export function getAppealHint(
  claim: Claim,
  events: readonly TimelineEvent[],
  lines: InvoiceLine[],
): string | undefined {
  const isLogged = wasAppealed(claim, events) && lines.some((line) => line.decision !== 'pending');
  return isLogged ? 'If you change it, the earlier decision stays on the timeline.' : undefined;
}
