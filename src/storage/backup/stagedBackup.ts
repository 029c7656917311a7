import type { Backup } from './backupFormat';

/** A completely validated backup whose attachments are in the temporary directory. */
export type StagedBackup = {
  backup: Backup;
  /** The temporary file of each attachment that the backup contains, by attachment URI. */
  temporaryUris: Map<string, string>;
};
