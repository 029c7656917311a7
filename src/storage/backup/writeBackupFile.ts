import { listAttachmentUris } from '../attachmentUris';
import { discardFiles } from '../discardFiles';
import { InvalidDataError } from '../validation/invalidDataError';
import { validateData } from '../validation/validateData';
import { listArchiveSources, RECORDS_ENTRY_NAME } from './archiveLayout';
import { type Backup, serializeBackup } from './backupFormat';
import type { TaskOptions } from './progressTracker';
import { checkArchiveSize, checkAttachmentSize, checkRecordsSize } from './sizeLimits';
import { createTemporaryUri, type FileServices } from './temporaryFiles';
import { writeTextFile } from './writeTextFile';

function checkRecords(backup: Backup): void {
  try {
    validateData(backup);
  } catch (error) {
    if (!(error instanceof InvalidDataError)) throw error;
    const message = `${error.message} Correct or delete it, then try again.`;
    throw new InvalidDataError(message, { cause: error });
  }
}

/** Returns the size of the file in bytes. Throws `InvalidDataError` for data that a restore would refuse. */
export function writeBackupJson({ fileStore }: FileServices, uri: string, backup: Backup): number {
  checkRecords(backup);
  const sizeBytes = writeTextFile(fileStore, uri, serializeBackup(backup));
  checkRecordsSize(sizeBytes);
  return sizeBytes;
}

/** Writes a ZIP of the records and of each attachment whose file exists. */
export async function writeBackupArchive(
  services: FileServices,
  uri: string,
  backup: Backup,
  options: TaskOptions,
): Promise<void> {
  const { getZipSizeBytes, writeZip } = await import('./zip/writeZip');
  const attachmentUris = listAttachmentUris(backup.collections);
  const attachments = listArchiveSources(services.fileStore, 'attachments', attachmentUris);
  for (const { entryName, sizeBytes } of attachments) checkAttachmentSize(entryName, sizeBytes);

  const jsonUri = createTemporaryUri(services);
  try {
    const sizeBytes = writeBackupJson(services, jsonUri, backup);
    const sources = [{ entryName: RECORDS_ENTRY_NAME, uri: jsonUri, sizeBytes }, ...attachments];
    checkArchiveSize(getZipSizeBytes(sources));
    await writeZip(services.fileStore, uri, sources, options);
  } finally {
    discardFiles(services, [jsonUri]);
  }
}
