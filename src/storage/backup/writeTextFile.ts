import type { FileStore } from '../../services/fileStore';

/** Writes `text` as UTF-8 and returns the size of the file in bytes. */
export function writeTextFile(fileStore: FileStore, uri: string, text: string): number {
  fileStore.writeFile(uri, text);
  const sizeBytes = fileStore.getSizeBytes(uri);
  if (sizeBytes === undefined) throw new Error(`file ${uri} does not exist after it was written`);
  return sizeBytes;
}
