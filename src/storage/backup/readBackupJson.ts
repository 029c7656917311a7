import type { FileStore } from '../../services/fileStore';
import { InvalidDataError } from '../validation/invalidDataError';
import { type Backup, parseBackup } from './backupFormat';

function readText(fileStore: FileStore, uri: string): string {
  try {
    return fileStore.readText(uri);
  } catch (error) {
    // iOS throws for bytes that are not UTF-8, where Android substitutes U+FFFD.
    const message =
      'It can’t be read as UTF-8 text. It is damaged, or isn’t a backup from this app.';
    throw new InvalidDataError(message, { cause: error });
  }
}

/** Throws `InvalidDataError` unless the file is a valid backup or snapshot. */
export function readBackupJson(fileStore: FileStore, uri: string): Backup {
  return parseBackup(readText(fileStore, uri));
}
