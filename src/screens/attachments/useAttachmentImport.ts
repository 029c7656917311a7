import { useEffect, useRef, useState } from 'react';

import type { PdfAttachment } from '../../domain/records/evidenceItem';
import { useNavigation } from '../../navigation/useNavigation';
import type { PickImagesResult } from '../../services/photoLibrary';
import { discardUnnamedAttachments } from '../../state/attachments/discardUnnamedAttachments';
import { importImage } from '../../state/attachments/importImage';
import { pickAndImportPdf } from '../../state/attachments/pickAndImportPdf';
import type { CommandFailure } from '../../state/commandResult';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useIsMountedRef } from '../common/useIsMountedRef';

export type ImageOrigin = 'photos' | 'camera';

export type ImportProblem =
  { kind: 'denied'; origin: ImageOrigin } | { kind: 'failed'; message: string };

type AttachmentImportOptions = {
  /** How many images one visit to the photo library can pick. */
  maxImageCount: number;
  onImageImport: (attachmentUri: string) => void;
  onPdfImport?: (attachment: PdfAttachment) => void;
};

export type AttachmentImport = {
  addPhotos: () => Promise<void>;
  takePhoto: () => Promise<void>;
  addPdf: () => Promise<void>;
  isImporting: boolean;
  problem: ImportProblem | undefined;
};

const OPEN_FAILED_MESSAGES: Record<ImageOrigin | 'pdf', string> = {
  photos: 'Your photos didn’t open. Try again.',
  camera: 'The camera didn’t open. Try again, or choose from your photos.',
  pdf: 'Your files didn’t open. Try again.',
};
const DISK_FULL_MESSAGE = 'The file wasn’t added. Free up storage on your phone and try again.';

/** Picks and imports attachments for a form. When the form closes, unsaved imports are deleted. */
export function useAttachmentImport({
  maxImageCount,
  onImageImport,
  onPdfImport,
}: AttachmentImportOptions): AttachmentImport {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const [isImporting, setIsImporting] = useState(false);
  const [problem, setProblem] = useState<ImportProblem>();
  const importedUrisRef = useRef<string[]>([]);
  const isBusyRef = useRef(false);
  const isMountedRef = useIsMountedRef();

  useEffect(() => {
    const importedUris = importedUrisRef.current;
    return () => discardUnnamedAttachments(context, importedUris);
  }, [context]);

  function showFailure(failure: CommandFailure): void {
    if (failure.errorCode === 'proRequired') return feedback.reportFailure(failure);
    const message = failure.errorCode === 'invalidInput' ? failure.message : DISK_FULL_MESSAGE;
    setProblem({ kind: 'failed', message });
  }

  /** Runs one `task` at a time, so that a double tap opens one picker. */
  async function runImport(origin: ImageOrigin | 'pdf', task: () => Promise<void>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsImporting(true);
    setProblem(undefined);
    try {
      await task();
    } catch (error) {
      context.services.logger.logError('attachments.pickFailed', error);
      setProblem({ kind: 'failed', message: OPEN_FAILED_MESSAGES[origin] });
    }
    isBusyRef.current = false;
    setIsImporting(false);
    if (!isMountedRef.current) discardUnnamedAttachments(context, importedUrisRef.current);
  }

  async function importImages(origin: ImageOrigin, picked: PickImagesResult): Promise<void> {
    if (picked.status === 'denied') setProblem({ kind: 'denied', origin });
    if (picked.status !== 'picked') return;
    for (const sourceUri of picked.uris) {
      const result = await importImage(context, sourceUri);
      if (result.ok) {
        importedUrisRef.current.push(result.value);
        onImageImport(result.value);
      } else {
        showFailure(result);
      }
    }
  }

  async function pickPhotos(): Promise<void> {
    const { photoLibrary } = context.services;
    if (photoLibrary.kind === 'systemPicker') {
      return importImages('photos', await photoLibrary.pickImages(maxImageCount));
    }
    if ((await photoLibrary.requestAccess()) === 'denied')
      return setProblem({ kind: 'denied', origin: 'photos' });
    navigation.openRoute({
      name: 'photoGrid',
      maxImageCount,
      onPick: (uris) =>
        void runImport('photos', () => importImages('photos', { status: 'picked', uris })),
    });
  }

  async function pickPdf(): Promise<void> {
    const result = await pickAndImportPdf(context);
    if (!result.ok) return showFailure(result);
    if (result.value === undefined) return;
    importedUrisRef.current.push(result.value.uri);
    onPdfImport?.(result.value);
  }

  return {
    addPhotos: () => runImport('photos', pickPhotos),
    takePhoto: () =>
      runImport('camera', async () =>
        importImages('camera', await context.services.camera.takePhoto()),
      ),
    addPdf: () => runImport('pdf', pickPdf),
    isImporting,
    problem,
  };
}
