import type { LocalDocument } from '../../services/localDocument';
import type { CommandContext } from '../commandContext';
import { type CommandResult, rejectInput, SUCCESS } from '../commandResult';

export async function shareDocument(
  { services }: CommandContext,
  document: LocalDocument,
): Promise<CommandResult> {
  try {
    await services.shareSheet.shareDocument(document);
    return SUCCESS;
  } catch (error) {
    services.logger.logError('shareSheet.openFailed', error);
    return rejectInput('The share sheet didn’t open. Try again.');
  }
}
