import type { CommandContext } from '../commandContext';
import { type CommandResult, RECORD_NOT_FOUND, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';

export function setEvidenceItemDone(
  context: CommandContext,
  evidenceItemId: string,
  isDone: boolean,
): CommandResult {
  return runTransaction(context, (transaction) => {
    const item = transaction.getRecord('evidenceItems', evidenceItemId);
    if (item === undefined) return RECORD_NOT_FOUND;
    transaction.putRecord('evidenceItems', { ...item, done: isDone });
    return SUCCESS;
  });
}
