import { MAX_PDF_ATTACHMENT_BYTES } from '../../domain/inputLimits';
import type { PdfAttachment } from '../../domain/records/evidenceItem';
import type { CommandContext } from '../commandContext';
import { type CommandResult, createSuccess } from '../commandResult';
import { pickDocument } from '../documents/pickDocument';
import { importPdf } from './importPdf';

/** The value is undefined when the user cancels the picker. */
export async function pickAndImportPdf(
  context: CommandContext,
): Promise<CommandResult<PdfAttachment | undefined>> {
  const result = await pickDocument(context, 'pdf', MAX_PDF_ATTACHMENT_BYTES);
  if (!result.ok) return result;
  return result.value === undefined ? createSuccess(undefined) : importPdf(context, result.value);
}
