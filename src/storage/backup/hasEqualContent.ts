import type { FileReader, FileStore } from '../../services/fileStore';

const CHUNK_BYTES = 256 * 1024;

/** Pads the last word with zeros. Comparing words takes a quarter of the iterations of bytes. */
function readWords(reader: FileReader, offset: number): Int32Array {
  const bytes = reader.readBytes(offset, CHUNK_BYTES);
  const words = new Int32Array(Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT));
  new Uint8Array(words.buffer).set(bytes);
  return words;
}

function hasEqualWords(firstReader: FileReader, secondReader: FileReader): boolean {
  for (let offset = 0; offset < firstReader.sizeBytes; offset += CHUNK_BYTES) {
    const firstWords = readWords(firstReader, offset);
    const secondWords = readWords(secondReader, offset);
    const wordCount = firstWords.length;
    for (let index = 0; index < wordCount; index += 1) {
      if (firstWords[index] !== secondWords[index]) return false;
    }
  }
  return true;
}

export function hasEqualContent(
  fileStore: FileStore,
  firstUri: string,
  secondUri: string,
): boolean {
  const firstReader = fileStore.openReader(firstUri);
  try {
    const secondReader = fileStore.openReader(secondUri);
    try {
      return (
        firstReader.sizeBytes === secondReader.sizeBytes && hasEqualWords(firstReader, secondReader)
      );
    } finally {
      secondReader.close();
    }
  } finally {
    firstReader.close();
  }
}
