import type { CommandContext } from '../commandContext';
import { type CommandResult, SUCCESS } from '../commandResult';
import { datasetAtom } from '../records/datasetAtom';
import { runTransaction } from '../transaction/runTransaction';
import { updatePolicyHistory } from './updatePolicyHistory';

/** Adds a history row for each flagged claim whose current amounts have none. */
export function recordCurrentDifferences(context: CommandContext): CommandResult {
  const dataset = context.store.get(datasetAtom);
  return runTransaction(context, (transaction) => {
    for (const policyId of dataset.reconciliations.keys()) {
      updatePolicyHistory(transaction, policyId, { previous: dataset, next: dataset }, (row) =>
        transaction.putRecord('discrepancies', row),
      );
    }
    return SUCCESS;
  });
}
