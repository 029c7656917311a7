import { useMemo } from 'react';

import type { Attachment } from '../../domain/evidence/evidenceAttachments';
import { useServices } from '../../services/ServicesContext';

export type AttachmentFile = {
  uri: string;
  sizeBytes: number;
  imageSource: { uri: string } | undefined;
};

export const ATTACHMENT_MISSING_LABEL = 'Attachment missing';

/** Returns undefined when the attachment's file is gone. */
export function useAttachmentFile({
  kind,
  uri,
}: Pick<Attachment, 'kind' | 'uri'>): AttachmentFile | undefined {
  const { fileStore } = useServices();
  return useMemo(() => {
    const fileUri = fileStore.getFileUri('attachments', uri);
    const sizeBytes = fileStore.getSizeBytes(fileUri);
    if (sizeBytes === undefined) return undefined;
    const imageSource = kind === 'image' ? fileStore.getImageSource(fileUri) : undefined;
    return { uri: fileUri, sizeBytes, imageSource };
  }, [fileStore, kind, uri]);
}
