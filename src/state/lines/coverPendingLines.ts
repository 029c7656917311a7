import { createFormatter } from '../../domain/format/formatter';
import { listPendingLines } from '../../domain/lines/listPendingLines';
import type { CommandContext } from '../commandContext';
import { type CommandResult, createSuccess } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import { stageLineDecisions } from './decideLines';

/** Marks the claim's pending lines covered, and returns their ids. */
export function coverPendingLines(
  context: CommandContext,
  claimId: string,
): CommandResult<string[]> {
  const formatter = createFormatter(context.services.locale);
  return runTransaction(context, (transaction) => {
    const lines = transaction.listChildren('invoiceLines', claimId);
    const lineIds = listPendingLines(lines).map((line) => line.id);
    const input = { claimId, lineIds, decision: 'covered' } as const;
    const result = stageLineDecisions(transaction, formatter, input);
    return result.ok ? createSuccess(lineIds) : result;
  });
}
