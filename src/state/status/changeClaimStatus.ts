import { createFormatter } from '../../domain/format/formatter';
import type { StatusChangeInput } from '../../domain/status/statusChangeInput';
import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import { stageStatusChange } from './stageStatusChange';

export function changeClaimStatus(
  context: CommandContext,
  claimId: string,
  input: StatusChangeInput,
): CommandResult {
  const formatter = createFormatter(context.services.locale);
  return runTransaction(context, (transaction) =>
    stageStatusChange(transaction, formatter, claimId, input),
  );
}
