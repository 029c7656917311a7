import { createFormatter, type Formatter } from '../../domain/format/formatter';
import { applyLineDecision, type BulkDecision } from '../../domain/lines/applyLineDecision';
import { isDiscountLine } from '../../domain/reconciliation/lineTotals';
import type { CommandContext } from '../commandContext';
import { type CommandResult, RECORD_NOT_FOUND } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import type { Transaction } from '../transaction/transaction';
import { findClaimLines, type LineSelection } from './findClaimLines';
import { stageLines } from './stageLines';

export type DecideLinesInput = LineSelection & BulkDecision;

export function stageLineDecisions(
  transaction: Transaction,
  formatter: Formatter,
  input: DecideLinesInput,
): CommandResult {
  const lines = findClaimLines(transaction, input);
  if (lines === undefined) return RECORD_NOT_FOUND;
  const decidedLines = lines
    .filter((line) => !isDiscountLine(line))
    .map((line) => applyLineDecision(line, input));
  return stageLines(transaction, formatter, input.claimId, decidedLines);
}

/** Gives the selected lines one decision. Discounts have none, and stay as they are. */
export function decideLines(context: CommandContext, input: DecideLinesInput): CommandResult {
  const formatter = createFormatter(context.services.locale);
  return runTransaction(context, (transaction) =>
    stageLineDecisions(transaction, formatter, input),
  );
}
