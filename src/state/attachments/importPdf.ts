import { MAX_LABEL_LENGTH } from '../../domain/inputLimits';
import type { PdfAttachment } from '../../domain/records/evidenceItem';
import type { FileStore } from '../../services/fileStore';
import type { DeviceServices } from '../../services/services';
import { discardFiles } from '../../storage/discardFiles';
import { quoteText } from '../../storage/validation/quoteText';
import type { CommandContext } from '../commandContext';
import {
  type CommandFailure,
  type CommandResult,
  createSuccess,
  rejectInput,
  requirePro,
} from '../commandResult';
import type { PickedDocument } from '../documents/pickDocument';
import { isProAtom } from '../entitlement/entitlementAtom';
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

function validatePdf(
  { fileStore, logger }: DeviceServices,
  uri: string,
  name: string,
): CommandFailure | undefined {
  try {
    return hasPdfHeader(fileStore, uri)
      ? undefined
      : rejectInput(`${quoteText(name)} isn’t a PDF. Choose a PDF file.`);
  } catch (error) {
    logger.logError('attachments.pdfUnreadable', error);
    return rejectInput(`${quoteText(name)} couldn’t be read. Choose it again.`);
  }
}

/** Moves the temporary file at `uri` into the attachments directory, or deletes it when it is refused. */
export async function importPdf(
  { store, services }: CommandContext,
  { uri, name }: PickedDocument,
): Promise<CommandResult<PdfAttachment>> {
  const failure = store.get(isProAtom)
    ? validatePdf(services, uri, name)
    : requirePro('attachments');
  if (failure !== undefined) {
    discardFiles(services, [uri]);
    return failure;
  }
  const result = await moveToAttachments(services, uri, 'pdf');
  return result.ok
    ? createSuccess({ uri: result.value, name: name.slice(0, MAX_LABEL_LENGTH) })
    : result;
}
