import { createFormatter } from '../../domain/format/formatter';
import type { LineInput } from '../../domain/lines/lineInput';
import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import { stageLines } from './stageLines';

/** `decision` defaults to `pending`. With an `id`, a repeated call adds the line only once. */
export type NewLine = Pick<LineInput, 'description' | 'billedCents'> &
  Partial<Omit<LineInput, 'claimId'>>;

export type AddLinesInput = { claimId: string; lines: NewLine[] };

/** Appends all of `lines` to the claim, or none when one of them is invalid. */
export function addLines(
  context: CommandContext,
  { claimId, lines }: AddLinesInput,
): CommandResult {
  const formatter = createFormatter(context.services.locale);
  return runTransaction(context, (transaction) => {
    const inputs = lines.map((line) => ({
      ...line,
      id: line.id ?? transaction.createId(),
      decision: line.decision ?? 'pending',
    }));
    return stageLines(transaction, formatter, claimId, inputs);
  });
}
