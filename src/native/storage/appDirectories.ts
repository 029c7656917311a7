import { Directory, File, Paths } from 'expo-file-system';

import type { AppDirectory } from '../../services/fileStore';

/** The cache subdirectories of the image picker, the image manipulator and the printer. */
const LIBRARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'Print'];
/** The document picker names each of its cache subdirectories with a UUID. */
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export function getAppDirectory(name: AppDirectory): Directory {
  return new Directory(name === 'temporary' ? Paths.cache : Paths.document, name);
}

/** Called before every write, because the system can purge the cache at any time. */
export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** Moves a library's uniquely named output to the `temporary` directory and returns its new URI. */
export async function moveToTemporaryDirectory(uri: string): Promise<string> {
  const source = new File(uri);
  const destination = new File(getAppDirectory('temporary'), source.name);
  createParentDirectory(destination);
  await source.move(destination);
  return destination.uri;
}

/** Deletes the output of operations that failed or timed out before `moveToTemporaryDirectory`. */
export function deleteLibraryCacheDirectories(): void {
  for (const entry of Paths.cache.list()) {
    if (LIBRARY_DIRECTORY_NAMES.includes(entry.name) || UUID_PATTERN.test(entry.name)) {
      entry.delete();
    }
  }
}
