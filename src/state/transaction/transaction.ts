import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import type { AppMeta } from '../../domain/records/appMeta';
import type { CollectionName, Collections, RecordTypes } from '../../domain/records/collections';
import type { PolicyRecords } from '../../domain/records/policyRecords';
import type { ChildCollectionName } from '../records/relations';

/** The fields of the meta that a command can set. `undefined` clears a field. */
export type MetaPatch = Partial<Omit<AppMeta, 'schemaVersion' | 'revision'>>;

/** Stages the changes of one command. Every read includes the changes staged so far. */
export type Transaction = {
  /** The ISO instant at which the transaction started. */
  now: string;
  today: CalendarDate;
  isPro: boolean;
  createId: () => string;

  getMeta: () => AppMeta;
  getRecord: <Name extends CollectionName>(name: Name, id: string) => RecordTypes[Name] | undefined;
  listRecords: <Name extends CollectionName>(name: Name) => RecordTypes[Name][];
  /** Returns a sorted list that the caller must not mutate. */
  listChildren: <Name extends ChildCollectionName>(
    name: Name,
    parentId: string,
  ) => RecordTypes[Name][];
  getPolicyRecords: (policyId: string) => PolicyRecords | undefined;
  getReconciliation: (claimId: string) => Reconciliation | undefined;

  /** Adds or replaces `record`. A record that fails its schema fails the command with `invalidInput`. */
  putRecord: <Name extends CollectionName>(name: Name, record: RecordTypes[Name]) => void;
  /** Removes the record and every record that belongs to it. */
  removeRecord: (name: CollectionName, id: string) => void;
  updateMeta: (patch: MetaPatch) => void;
  /** Replaces every record with validated `collections`. It is the only write that recovery allows. */
  replaceAll: (collections: Collections) => void;
};
