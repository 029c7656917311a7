import type { LocalDocument } from '../../services/localDocument';
import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { rejectInput, SUCCESS } from '../commandResults';

export async function viewPdf(
  { services }: CommandContext,
  document: LocalDocument,
): Promise<CommandResult> {
  try {
    const outcome = await services.documentViewer.viewDocument(document);
    return outcome === 'opened' ? SUCCESS : rejectInput('No app on this phone opens PDFs.');
  } catch (error) {
    services.logger.logError('documentViewer.openFailed', error);
    return rejectInput('The PDF didn’t open. Try again.');
  }
}
