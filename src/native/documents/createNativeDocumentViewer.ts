import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';

import type { DocumentViewer } from '../../services/documentViewer';

export function createNativeDocumentViewer(): DocumentViewer {
  return {
    viewDocument: async ({ uri, mimeType, title }) => {
      try {
        await viewDocument({ uri, mimeType, headerTitle: title });
        return 'opened';
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
          return 'noViewerInstalled';
        }
        throw error;
      }
    },
  };
}
