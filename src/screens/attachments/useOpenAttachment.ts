import type { Attachment } from '../../domain/evidence/evidenceAttachments';
import { useNavigation } from '../../navigation/useNavigation';
import { viewDocument } from '../../state/documents/viewDocument';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { ATTACHMENT_MISSING_LABEL } from './useAttachmentFile';

/** Returns the function that shows an image in the app and a PDF in the system's viewer. */
export function useOpenAttachment(): (attachment: Attachment) => Promise<void> {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const { fileStore, toaster } = context.services;

  return async ({ kind, uri, name }) => {
    if (kind === 'image') return navigation.openRoute({ name: 'imageViewer', attachmentUri: uri });
    const fileUri = fileStore.getFileUri('attachments', uri);
    if (fileStore.getSizeBytes(fileUri) === undefined)
      return toaster.showError(ATTACHMENT_MISSING_LABEL);
    const result = await viewDocument(context, {
      uri: fileUri,
      mimeType: 'application/pdf',
      title: name,
    });
    if (!result.ok) feedback.reportFailure(result);
  };
}
