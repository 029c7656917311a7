import { Buffer } from 'buffer';

import type { AppDirectory, FileStore } from '../../src/services/fileStore';

export type FakeFileStore = FileStore & {
  /** File contents by absolute URI. */
  files: Map<string, Uint8Array>;
  /** While true, every write throws. */
  isDiskFull: boolean;
};

function getDirectoryUri(directory: AppDirectory): string {
  return `file:///app/${directory}/`;
}

export function createFakeFileStore(files = new Map<string, Uint8Array>()): FakeFileStore {
  function getContent(uri: string): Uint8Array {
    const content = files.get(uri);
    if (content === undefined) throw new Error(`file ${uri} does not exist`);
    return content;
  }

  function setContent(uri: string, content: Uint8Array): void {
    if (fileStore.isDiskFull) throw new Error(`cannot write ${uri}: disk is full`);
    files.set(uri, Uint8Array.from(content));
  }

  function listUris(directory: AppDirectory): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(getDirectoryUri(directory)));
  }

  const fileStore: FakeFileStore = {
    files,
    isDiskFull: false,
    getFileUri: (directory, fileName) => getDirectoryUri(directory) + fileName,
    listFileNames: (directory) =>
      listUris(directory).map((uri) => uri.slice(getDirectoryUri(directory).length)),
    getSizeBytes: (uri) => files.get(uri)?.length,
    getImageSource: (uri) => (files.has(uri) ? { uri } : undefined),
    readText: (uri) => Buffer.from(getContent(uri)).toString('utf8'),
    readBytes: async (uri) => getContent(uri),
    readBase64: async (uri) => Buffer.from(getContent(uri)).toString('base64'),
    writeFile: (uri, content) =>
      setContent(uri, typeof content === 'string' ? Buffer.from(content) : content),
    moveFile: async (sourceUri, destinationUri) => {
      setContent(destinationUri, getContent(sourceUri));
      files.delete(sourceUri);
    },
    deleteFile: (uri) => {
      files.delete(uri);
    },
    clearDirectory: (directory) => {
      for (const uri of listUris(directory)) files.delete(uri);
    },
    openReader: (uri) => {
      const content = getContent(uri);
      return {
        sizeBytes: content.length,
        readBytes: (offset, byteCount) => content.slice(offset, offset + byteCount),
        close: () => undefined,
      };
    },
    openWriter: (uri) => {
      setContent(uri, new Uint8Array());
      return {
        appendBytes: (bytes) => setContent(uri, Buffer.concat([getContent(uri), bytes])),
        close: () => undefined,
      };
    },
  };
  return fileStore;
}
