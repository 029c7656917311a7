import { formatFileSize } from '../../domain/format/formatFileSize';
import {
  MAX_BACKUP_ARCHIVE_BYTES,
  MAX_BACKUP_JSON_BYTES,
  MAX_PDF_ATTACHMENT_BYTES,
} from '../../domain/inputLimits';
import { InvalidDataError } from '../validation/invalidDataError';
import { quoteText } from '../validation/quoteText';

// Export and restore both call these, so the app never writes a backup that it would refuse.

function checkSize(subject: string, sizeBytes: number, maxSizeBytes: number): void {
  if (sizeBytes <= maxSizeBytes) return;
  throw new InvalidDataError(`${subject} over the limit of ${formatFileSize(maxSizeBytes)}.`);
}

export function checkRecordsSize(sizeBytes: number): void {
  checkSize('The records are', sizeBytes, MAX_BACKUP_JSON_BYTES);
}

export function checkAttachmentSize(entryName: string, sizeBytes: number): void {
  checkSize(`${quoteText(entryName)} is`, sizeBytes, MAX_PDF_ATTACHMENT_BYTES);
}

export function checkArchiveSize(sizeBytes: number): void {
  checkSize('With its attachments, the backup is', sizeBytes, MAX_BACKUP_ARCHIVE_BYTES);
}
