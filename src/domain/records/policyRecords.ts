import type { Claim } from './claim';
import type { InvoiceLine } from './invoiceLine';
import type { Policy } from './policy';
import type { TimelineEvent } from './timelineEvent';

/** One policy with all of its claims and their lines and events, in any order. */
export type PolicyRecords = {
  policy: Policy;
  claims: Claim[];
  lines: InvoiceLine[];
  events: TimelineEvent[];
};
