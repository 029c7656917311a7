import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { SUCCESS } from '../commandResults';
import { runTransaction } from '../transaction/runTransaction';

export function acceptDisclaimer(context: CommandContext): CommandResult {
  return runTransaction(context, (transaction) => {
    transaction.updateMeta({ disclaimerAcceptedAt: transaction.now });
    return SUCCESS;
  });
}
