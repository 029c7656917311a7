import type { CalendarDate } from '../domain/dates/calendarDate';
import type { Formatter } from '../domain/format/formatter';
import type { Exhibit, FailedAttachment } from '../domain/packet/exhibit';
import type { Reconciliation } from '../domain/reconciliation/reconciliation';
import type { Claim, PacketOptions } from '../domain/records/claim';
import type { EvidenceItem } from '../domain/records/evidenceItem';
import type { InvoiceLine } from '../domain/records/invoiceLine';
import type { Pet } from '../domain/records/pet';
import type { Policy } from '../domain/records/policy';
import type { TimelineEvent } from '../domain/records/timelineEvent';
import type { PageLayout } from '../services/pdfPrinter';

/** One claim's records, each list in display order. */
export type PacketRecords = {
  pet: Pet;
  policy: Policy;
  claim: Claim;
  lines: readonly InvoiceLine[];
  events: readonly TimelineEvent[];
  evidenceItems: readonly EvidenceItem[];
  reconciliation: Reconciliation;
  /** The earlier claims that used some of this claim's deductible. */
  earlierDeductibleUses: readonly Reconciliation[];
};

/** The records and how to present them. */
export type PacketRequest = PacketRecords & {
  options: PacketOptions;
  today: CalendarDate;
  formatter: Formatter;
  layout: PageLayout;
};

/** A request whose attachments have been read. */
export type PacketContent = PacketRequest & {
  exhibits: readonly Exhibit[];
  failedAttachments: readonly FailedAttachment[];
};
