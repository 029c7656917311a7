import { InvalidDataError } from '../validation/invalidDataError';
import { quoteText } from '../validation/quoteText';
import { getEntryName, RECORDS_ENTRY_NAME } from './archiveLayout';
import type { ZipEntry } from './zip/listZipEntries';

/** Finds the records at any depth, because zipping a directory again adds a level. */
export function findRecordsEntry(entries: ZipEntry[]): ZipEntry {
  const [entry, secondEntry] = entries.filter(({ name }) =>
    `/${name}`.endsWith(`/${RECORDS_ENTRY_NAME}`),
  );
  if (entry === undefined) {
    throw new InvalidDataError(
      `The ZIP file has no ${quoteText(RECORDS_ENTRY_NAME)}, so it isn’t a backup. Choose a file made with Export backup.`,
    );
  }
  if (secondEntry !== undefined) {
    throw new InvalidDataError('The ZIP file holds more than one backup.');
  }
  return entry;
}

/** Returns the entry of each of `attachmentUris` that the archive has beside `recordsEntry`. */
export function findAttachmentEntries(
  entries: ZipEntry[],
  recordsEntry: ZipEntry,
  attachmentUris: Set<string>,
): Map<string, ZipEntry> {
  const rootPrefix = recordsEntry.name.slice(0, -RECORDS_ENTRY_NAME.length);
  const namePrefix = rootPrefix + getEntryName('attachments', '');
  const entriesByUri = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const uri = entry.name.slice(namePrefix.length);
    if (!entry.name.startsWith(namePrefix) || !attachmentUris.has(uri)) continue;
    if (entriesByUri.has(uri)) {
      throw new InvalidDataError(`The ZIP file holds ${quoteText(uri)} more than once.`);
    }
    entriesByUri.set(uri, entry);
  }
  return entriesByUri;
}
