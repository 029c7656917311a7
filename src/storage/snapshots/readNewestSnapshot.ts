import type { FileStore } from '../../services/fileStore';
import type { Logger } from '../../services/logger';
import type { Backup } from '../backup/backupFormat';
import { readBackupJson } from '../backup/readBackupJson';
import { listSnapshotFiles } from './snapshotFiles';

/** Returns the newest snapshot that passes validation. */
export function readNewestSnapshot(fileStore: FileStore, logger: Logger): Backup | undefined {
  for (const { uri } of listSnapshotFiles(fileStore)) {
    try {
      return readBackupJson(fileStore, uri);
    } catch (error) {
      logger.logError('snapshot.readFailed', error);
    }
  }
  return undefined;
}
