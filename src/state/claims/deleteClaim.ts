import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { deleteRecord } from '../records/deleteRecord';

export function deleteClaim(context: CommandContext, claimId: string): CommandResult {
  return deleteRecord(context, 'claims', claimId);
}
