import { createFormatter } from '../../domain/format/formatter';
import type { LineInput } from '../../domain/lines/lineInput';
import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import { stageLines } from './stageLines';

/** Creates or updates one line. */
export function saveLine(context: CommandContext, input: LineInput): CommandResult {
  const formatter = createFormatter(context.services.locale);
  return runTransaction(context, (transaction) =>
    stageLines(transaction, formatter, input.claimId, [input]),
  );
}
