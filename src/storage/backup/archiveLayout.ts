import type { AppDirectory, FileStore } from '../../services/fileStore';

/** A file on the device and its name in an archive. */
export type ArchiveSource = { entryName: string; uri: string; sizeBytes: number };

/** The entry name of the records in a backup archive. */
export const RECORDS_ENTRY_NAME = 'backup.json';

export function getEntryName(directory: AppDirectory, fileName: string): string {
  return `${directory}/${fileName}`;
}

/** Lists those of `fileNames` that exist in `directory`. */
export function listArchiveSources(
  fileStore: FileStore,
  directory: AppDirectory,
  fileNames: Iterable<string>,
): ArchiveSource[] {
  const sources: ArchiveSource[] = [];
  for (const fileName of fileNames) {
    const uri = fileStore.getFileUri(directory, fileName);
    const sizeBytes = fileStore.getSizeBytes(uri);
    if (sizeBytes === undefined) continue;
    sources.push({ entryName: getEntryName(directory, fileName), uri, sizeBytes });
  }
  return sources;
}

export function sumSizeBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}
