import { MAX_PDF_ATTACHMENT_BYTES } from '../../domain/inputLimits';
import type { PdfAttachment } from '../../domain/records/evidenceItem';
import type { PickDocumentResult } from '../../services/documentPicker';
import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { rejectInput, succeed } from '../commandResults';
import { importPdf, rejectOversizedPdf } from './importPdf';

/** The value is undefined when the user cancels the picker. */
export async function pickAndImportPdf(
  context: CommandContext,
): Promise<CommandResult<PdfAttachment | undefined>> {
  const { documentPicker, logger } = context.services;
  let result: PickDocumentResult;
  try {
    result = await documentPicker.pickDocument('pdf', MAX_PDF_ATTACHMENT_BYTES);
  } catch (error) {
    logger.logError('attachments.pickFailed', error);
    return rejectInput(
      'That file couldn’t be read. If it is in the cloud, download it and try again.',
    );
  }
  if (result.status === 'cancelled') return succeed(undefined);
  return result.status === 'tooLarge'
    ? rejectOversizedPdf(result.name)
    : importPdf(context, result);
}
