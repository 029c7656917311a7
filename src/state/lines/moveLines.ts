import { createFormatter, type Formatter } from '../../domain/format/formatter';
import type { Claim } from '../../domain/records/claim';
import { stageClaim } from '../claims/saveClaim';
import type { CommandContext } from '../commandContext';
import { type CommandResult, RECORD_NOT_FOUND, rejectInput, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import type { Transaction } from '../transaction/transaction';
import { findClaimLines, type LineSelection } from './findClaimLines';
import { stageLines } from './stageLines';

export type MoveLinesInput = LineSelection & {
  targetClaimId: string;
  /** Creates `targetClaimId` as a draft with the clinic of the source claim. */
  newClaim?: Pick<Claim, 'policyId' | 'treatmentDate' | 'condition'>;
};

/** Moves the selected lines, with their decisions, to the end of a claim in the same currency. */
export function moveLines(context: CommandContext, input: MoveLinesInput): CommandResult {
  const formatter = createFormatter(context.services.locale);
  return runTransaction(context, (transaction) => {
    const sourceClaim = transaction.getRecord('claims', input.claimId);
    const lines = findClaimLines(transaction, input);
    if (sourceClaim === undefined || lines === undefined) return RECORD_NOT_FOUND;

    const creationResult = stageNewClaim(transaction, formatter, sourceClaim, input);
    if (!creationResult.ok) return creationResult;
    const targetClaim = transaction.getRecord('claims', input.targetClaimId);
    if (targetClaim === undefined) return RECORD_NOT_FOUND;

    const sourceCurrency = transaction.getRecord('policies', sourceClaim.policyId)?.currency;
    const targetCurrency = transaction.getRecord('policies', targetClaim.policyId)?.currency;
    if (sourceCurrency !== targetCurrency) {
      return rejectInput(
        `These lines are in ${sourceCurrency}, and that policy uses ${targetCurrency}`,
      );
    }
    return stageLines(transaction, formatter, targetClaim.id, lines);
  });
}

function stageNewClaim(
  transaction: Transaction,
  formatter: Formatter,
  { clinic }: Claim,
  { targetClaimId, newClaim }: MoveLinesInput,
): CommandResult {
  if (newClaim === undefined) return SUCCESS;
  return stageClaim(transaction, formatter, {
    ...newClaim,
    id: targetClaimId,
    clinic,
    status: 'draft',
  });
}
