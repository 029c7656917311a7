import type { CommandContext } from '../commandContext';
import { type CommandResult, WRITE_FAILED } from '../commandResult';
import { commitTransaction } from './commitTransaction';
import { createTransaction } from './createTransaction';
import type { Transaction } from './transaction';

/**
 * Runs `stageChanges` and commits what it staged, together with the resulting discrepancy rows.
 * When it returns a failure or the write fails, neither the store nor the atoms change.
 */
export function runTransaction<Value>(
  context: CommandContext,
  stageChanges: (transaction: Transaction) => CommandResult<Value>,
): CommandResult<Value> {
  const { transaction, staging } = createTransaction(context);
  const result = stageChanges(transaction);
  if (!result.ok) return result;
  if (staging.schemaFailure !== undefined) return staging.schemaFailure;
  return commitTransaction(context, transaction, staging) ? result : WRITE_FAILED;
}
