import type { Claim } from './claim';
import type { Discrepancy } from './discrepancy';
import type { EvidenceItem } from './evidenceItem';
import type { InvoiceLine } from './invoiceLine';
import type { Pet } from './pet';
import type { Policy } from './policy';
import type { TimelineEvent } from './timelineEvent';

/** The record type of each collection. A collection's name is also its storage key. */
export type RecordTypes = {
  pets: Pet;
  policies: Policy;
  claims: Claim;
  invoiceLines: InvoiceLine;
  timelineEvents: TimelineEvent;
  evidenceItems: EvidenceItem;
  discrepancies: Discrepancy;
};

export type CollectionName = keyof RecordTypes;

/** Every record of the user, by collection and then by id. */
export type Collections = { [Name in CollectionName]: Record<string, RecordTypes[Name]> };

export const COLLECTION_NAMES: readonly CollectionName[] = [
  'pets',
  'policies',
  'claims',
  'invoiceLines',
  'timelineEvents',
  'evidenceItems',
  'discrepancies',
];
