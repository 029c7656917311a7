import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { deleteRecord } from '../records/deleteRecord';

export function deletePolicy(context: CommandContext, policyId: string): CommandResult {
  return deleteRecord(context, 'policies', policyId);
}
