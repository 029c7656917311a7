import type { LocalDocument } from '../../services/localDocument';
import type { CommandContext } from '../commandContext';
import { type CommandResult, rejectInput, SUCCESS } from '../commandResult';

export async function viewDocument(
  { services }: CommandContext,
  document: LocalDocument,
): Promise<CommandResult> {
  try {
    if ((await services.documentViewer.viewDocument(document)) === 'opened') return SUCCESS;
    const typeName = document.mimeType === 'application/pdf' ? 'PDFs' : 'this kind of file';
    return rejectInput(`No app on this phone opens ${typeName}.`);
  } catch (error) {
    services.logger.logError('documentViewer.openFailed', error);
    return rejectInput('The file didn’t open. Try again.');
  }
}
