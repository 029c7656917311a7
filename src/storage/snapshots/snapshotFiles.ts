import type { FileStore } from '../../services/fileStore';

export type SnapshotFile = { uri: string; revision: number };

// The revision is part of the name, so launch compares it with the store's without reading the file.
const FILE_NAME_PATTERN = /^snapshot-(\d+)\.json$/;

export function getSnapshotUri(fileStore: FileStore, revision: number): string {
  return fileStore.getFileUri('snapshots', `snapshot-${revision}.json`);
}

/** Lists the completely written snapshots, newest first. */
export function listSnapshotFiles(fileStore: FileStore): SnapshotFile[] {
  const files: SnapshotFile[] = [];
  for (const fileName of fileStore.listFileNames('snapshots')) {
    const match = FILE_NAME_PATTERN.exec(fileName);
    if (match === null) continue;
    files.push({ uri: fileStore.getFileUri('snapshots', fileName), revision: Number(match[1]) });
  }
  return files.sort((first, second) => second.revision - first.revision);
}

export function getNewestSnapshotRevision(fileStore: FileStore): number | undefined {
  return listSnapshotFiles(fileStore)[0]?.revision;
}

/**
 * Returns the `attachmentUris` that a snapshot names. It searches the text instead of parsing it,
 * so a damaged snapshot still protects its files.
 */
export function filterUrisNamedBySnapshots(
  fileStore: FileStore,
  attachmentUris: string[],
): string[] {
  if (attachmentUris.length === 0) return [];
  const texts = listSnapshotFiles(fileStore).map(({ uri }) => fileStore.readText(uri));
  return attachmentUris.filter((uri) => texts.some((text) => text.includes(`"${uri}"`)));
}
