import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { deleteRecord } from '../records/deleteRecord';

export function deletePet(context: CommandContext, petId: string): CommandResult {
  return deleteRecord(context, 'pets', petId);
}
