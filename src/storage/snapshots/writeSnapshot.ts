import type { FileStore } from '../../services/fileStore';
import { type Backup, serializeBackup } from '../backup/backupFormat';
import { getSnapshotUri, listSnapshotFiles } from './snapshotFiles';

const KEPT_SNAPSHOT_COUNT = 2;

// In the snapshots directory, so that the rename is atomic and Delete all removes a write in progress.
const PARTIAL_FILE_NAME = 'snapshot.partial';

/** Writes `snapshot` under its revision, then deletes all but the newest two. Calls must not overlap. */
export async function writeSnapshot(fileStore: FileStore, snapshot: Backup): Promise<void> {
  const partialUri = fileStore.getFileUri('snapshots', PARTIAL_FILE_NAME);
  try {
    fileStore.writeFile(partialUri, serializeBackup(snapshot));
    await fileStore.moveFile(partialUri, getSnapshotUri(fileStore, snapshot.meta.revision));
  } catch (error) {
    fileStore.deleteFile(partialUri);
    throw error;
  }
  for (const { uri } of listSnapshotFiles(fileStore).slice(KEPT_SNAPSHOT_COUNT)) {
    fileStore.deleteFile(uri);
  }
}
