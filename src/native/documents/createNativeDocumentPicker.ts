import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentKind, DocumentPicker } from '../../services/documentPicker';
import type { FileStore } from '../../services/fileStore';
import type { IdGenerator } from '../../services/idGenerator';

async function showPicker(kind: DocumentKind): Promise<DocumentPickerResponse | undefined> {
  try {
    // Mail and cloud providers label ZIP and JSON files inconsistently; restore checks the content.
    const type = kind === 'pdf' ? types.pdf : types.allFiles;
    const [document] = await pick({ mode: 'import', type });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
    throw error;
  }
}

export function createNativeDocumentPicker(
  fileStore: FileStore,
  idGenerator: IdGenerator,
): DocumentPicker {
  async function copyDocument(sourceUri: string, destinationUri: string): Promise<void> {
    const [copy] = await keepLocalCopy({
      files: [{ uri: sourceUri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    await fileStore.moveFile(copy.localUri, destinationUri);
    new File(copy.localUri).parentDirectory.delete();
  }

  return {
    pickDocument: async (kind, maxSizeBytes) => {
      const document = await showPicker(kind);
      if (document === undefined) return { status: 'cancelled' };
      const name = document.name ?? 'Document';
      const uri = fileStore.getFileUri('temporary', idGenerator.createId());
      try {
        if ((document.size ?? 0) > maxSizeBytes) return { status: 'tooLarge', name };
        // Android fails to copy an empty file, which the caller must be able to name as the cause.
        if (document.size === 0) fileStore.writeFile(uri, '');
        else await copyDocument(document.uri, uri);
      } finally {
        // On iOS `document.uri` is the app's own import copy. On Android it is the user's file.
        if (Platform.OS === 'ios') fileStore.deleteFile(document.uri);
      }
      // Some Android providers report no size.
      if ((fileStore.getSizeBytes(uri) ?? 0) > maxSizeBytes) {
        fileStore.deleteFile(uri);
        return { status: 'tooLarge', name };
      }
      return { status: 'picked', uri, name };
    },
  };
}
