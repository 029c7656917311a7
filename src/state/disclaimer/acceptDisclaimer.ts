import type { CommandContext } from '../commandContext';
import { type CommandResult, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';

export function acceptDisclaimer(context: CommandContext): CommandResult {
  return runTransaction(context, (transaction) => {
    transaction.updateMeta({ disclaimerAcceptedAt: transaction.now });
    return SUCCESS;
  });
}
