import type { InspectedBackup } from '../backup/inspectBackup';
import type { CommandContext } from '../commandContext';
import { type CommandResult, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';

/** Replaces the records and settings with those of `snapshot`, in one transaction. */
export function restoreSnapshot(context: CommandContext, snapshot: InspectedBackup): CommandResult {
  const { meta, collections } = snapshot.staged.backup;
  return runTransaction(context, (transaction) => {
    // The commit assigns the next revision in place of the snapshot's.
    transaction.updateMeta(meta);
    transaction.replaceAll(collections);
    return SUCCESS;
  });
}
