import type { FileReader } from '../../services/fileStore';
import { listAttachmentUris } from '../attachmentUris';
import { discardFiles } from '../discardFiles';
import { sumSizeBytes } from './archiveLayout';
import { findAttachmentEntries, findRecordsEntry } from './findBackupEntries';
import { createProgressTracker, type TaskOptions } from './progressTracker';
import { readBackupJson } from './readBackupJson';
import { checkArchiveSize, checkAttachmentSize, checkRecordsSize } from './sizeLimits';
import type { StagedBackup } from './stagedBackup';
import { createTemporaryUri, type FileServices } from './temporaryFiles';
import { extractZipEntry } from './zip/extractZipEntry';
import { listZipEntries, type ZipEntry } from './zip/listZipEntries';

/**
 * Extracts the records and the attachments that they name, and ignores every other entry.
 * Output files get generated names, so no entry name becomes a path.
 */
export async function stageBackupArchive(
  services: FileServices,
  reader: FileReader,
  options: TaskOptions,
): Promise<StagedBackup> {
  const progress = createProgressTracker(reader.sizeBytes, options);
  const extractedUris: string[] = [];

  async function extractEntry(entry: ZipEntry): Promise<string> {
    const uri = createTemporaryUri(services);
    extractedUris.push(uri);
    const writer = services.fileStore.openWriter(uri);
    try {
      await extractZipEntry(reader, entry, writer, progress);
    } finally {
      writer.close();
    }
    return uri;
  }

  try {
    const entries = listZipEntries(reader);
    const recordsEntry = findRecordsEntry(entries);
    checkRecordsSize(recordsEntry.sizeBytes);
    const jsonUri = await extractEntry(recordsEntry);
    const backup = readBackupJson(services.fileStore, jsonUri);
    discardFiles(services, [jsonUri]);

    const attachmentUris = listAttachmentUris(backup.collections);
    const entriesByUri = findAttachmentEntries(entries, recordsEntry, attachmentUris);
    for (const [uri, { sizeBytes }] of entriesByUri) checkAttachmentSize(uri, sizeBytes);
    checkArchiveSize(sumSizeBytes([recordsEntry, ...entriesByUri.values()]));

    const temporaryUris = new Map<string, string>();
    for (const [uri, entry] of entriesByUri) temporaryUris.set(uri, await extractEntry(entry));
    return { backup, temporaryUris };
  } catch (error) {
    discardFiles(services, extractedUris);
    throw error;
  }
}
