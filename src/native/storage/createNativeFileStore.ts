import { File, FileMode } from 'expo-file-system';

import type { AppDirectory, FileReader, FileStore, FileWriter } from '../../services/fileStore';
import {
  createParentDirectory,
  deleteLibraryCacheDirectories,
  getAppDirectory,
} from './appDirectories';

function listFileNames(name: AppDirectory): string[] {
  const directory = getAppDirectory(name);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

function getSizeBytes(uri: string): number | undefined {
  const file = new File(uri);
  return file.exists ? file.size : undefined;
}

function writeFile(uri: string, content: string | Uint8Array): void {
  const file = new File(uri);
  createParentDirectory(file);
  file.write(content);
}

async function moveFile(sourceUri: string, destinationUri: string): Promise<void> {
  const destination = new File(destinationUri);
  createParentDirectory(destination);
  await new File(sourceUri).move(destination, { overwrite: true });
}

function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

function clearDirectory(name: AppDirectory): void {
  const directory = getAppDirectory(name);
  if (directory.exists) directory.delete();
  if (name === 'temporary') deleteLibraryCacheDirectories();
}

function openReader(uri: string): FileReader {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    readBytes: (offset, byteCount) => {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    close: () => handle.close(),
  };
}

function openWriter(uri: string): FileWriter {
  const file = new File(uri);
  // iOS cannot open a file that does not exist.
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { appendBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
}

export function createNativeFileStore(): FileStore {
  return {
    getFileUri: (directory, fileName) => new File(getAppDirectory(directory), fileName).uri,
    listFileNames,
    getSizeBytes,
    getImageSource: (uri) => (new File(uri).exists ? { uri } : undefined),
    readText: (uri) => new File(uri).textSync(),
    readBytes: (uri) => new File(uri).bytes(),
    readBase64: (uri) => new File(uri).base64(),
    writeFile,
    moveFile,
    deleteFile,
    clearDirectory,
    openReader,
    openWriter,
  };
}
