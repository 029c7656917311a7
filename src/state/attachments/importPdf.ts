import { MAX_LABEL_LENGTH, MAX_PDF_ATTACHMENT_BYTES } from '../../domain/inputLimits';
import type { PdfAttachment } from '../../domain/records/evidenceItem';
import type { FileStore } from '../../services/fileStore';
import type { DeviceServices } from '../../services/services';
import type { CommandContext } from '../commandContext';
import type { CommandFailure, CommandResult } from '../commandResult';
import { rejectInput, requirePro, succeed } from '../commandResults';
import { isProAtom } from '../entitlement/entitlementAtom';
import { deleteUnusedFile } from './deleteFiles';
import { moveToAttachments } from './moveToAttachments';

/** PDF readers accept the header anywhere in this many leading bytes. */
const HEADER_SEARCH_BYTES = 1024;

function hasPdfHeader(fileStore: FileStore, uri: string): boolean {
  const reader = fileStore.openReader(uri);
  try {
    return String.fromCharCode(...reader.readBytes(0, HEADER_SEARCH_BYTES)).includes('%PDF-');
  } finally {
    reader.close();
  }
}

export function rejectOversizedPdf(name: string): CommandFailure {
  return rejectInput(
    `“${name}” is larger than 25 MB. Attach a smaller copy or only the pages you need.`,
  );
}

function validatePdf(
  { fileStore, logger }: DeviceServices,
  uri: string,
  name: string,
): CommandFailure | undefined {
  try {
    if ((fileStore.getSizeBytes(uri) ?? 0) > MAX_PDF_ATTACHMENT_BYTES)
      return rejectOversizedPdf(name);
    return hasPdfHeader(fileStore, uri)
      ? undefined
      : rejectInput(`“${name}” isn’t a PDF. Choose a PDF file.`);
  } catch (error) {
    logger.logError('attachments.pdfUnreadable', error);
    return rejectInput(`“${name}” couldn’t be read. Choose it again.`);
  }
}

/** Moves the temporary file at `uri` into the attachments directory, or deletes it when it is refused. */
export async function importPdf(
  { store, services }: CommandContext,
  { uri, name }: { uri: string; name: string },
): Promise<CommandResult<PdfAttachment>> {
  const failure = store.get(isProAtom)
    ? validatePdf(services, uri, name)
    : requirePro('attachments');
  if (failure !== undefined) {
    deleteUnusedFile(services, uri);
    return failure;
  }
  const result = await moveToAttachments(services, uri, 'pdf');
  return result.ok ? succeed({ uri: result.value, name: name.slice(0, MAX_LABEL_LENGTH) }) : result;
}
